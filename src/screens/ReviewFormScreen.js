import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import QueryState from '../components/QueryState.js';
import Screen from '../components/Screen.js';
import FormSubmit from '../forms/components/FormSubmit.js';
import DetailedReviewForm from '../forms/DetailedReviewForm.js';
import QuickReviewForm from '../forms/QuickReviewForm.js';
import { FORM_SCHEMAS, startingValues } from '../forms/reviewValues.js';
import { useDraft } from '../hooks/useDraft.js';
import { usePlace } from '../hooks/usePlace.js';
import { useOwnReview } from '../hooks/useReviews.js';
import { useSchemaForm } from '../hooks/useSchemaForm.js';
import { useSendReview } from '../hooks/useSendReview.js';
import { REVIEW_SCREENS } from '../utils/reviews.js';
import { showToast } from '../utils/toast.js';

const FORMS = { quick: QuickReviewForm, detailed: DetailedReviewForm };

/** Writes a review of the kind that the route is named for, or edits the one in `reviewId`. */
export default function ReviewFormScreen({ route }) {
  const { t } = useTranslation();
  const { restaurantId, reviewId } = route.params;
  const kind = route.name === REVIEW_SCREENS.quick ? 'quick' : 'detailed';
  const place = usePlace(restaurantId);
  const review = useOwnReview(reviewId);
  const title = reviewId ? t('reviews:edit') : t(`reviews:${kind}.title`);
  const awaited = (reviewId ? [place, review] : [place]).find((query) => !query.data);

  if (awaited) {
    return (
      <Screen scroll title={title}>
        <QueryState query={awaited} />
      </Screen>
    );
  }
  return (
    <Editor
      key={reviewId ?? restaurantId}
      title={title}
      kind={review.data?.kind ?? kind}
      place={place.data}
      review={review.data}
    />
  );
}

function Editor({ title, kind, place, review }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { send, progress } = useSendReview();
  const Form = FORMS[kind];
  const form = useSchemaForm(FORM_SCHEMAS[kind], {
    defaultValues: startingValues(kind, review),
    async onSubmit(values) {
      await send({ place, kind, reviewId: review?.id, values });
      discardDraft();
      showToast(review ? t('reviews:saved') : t('reviews:posted'));
      if (review) navigation.goBack();
      else navigation.popTo('Restaurant', { id: place.id, tab: kind });
    },
  });
  const discardDraft = useDraft(form, `review/${kind}/${review?.id ?? place.id}`);

  return (
    <Screen
      scroll
      title={title}
      subtitle={place.name}
      footer={<FormSubmit form={form} label={review ? t('reviews:save') : t('reviews:post')} />}
    >
      <Form form={form} progress={progress} />
    </Screen>
  );
}
