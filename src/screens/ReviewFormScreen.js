import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../components/EmptyState.js';
import QueryState from '../components/QueryState.js';
import Screen from '../components/Screen.js';
import DailyLimitBanner from '../forms/components/DailyLimitBanner.js';
import DraftStatus from '../forms/components/DraftStatus.js';
import FormSubmit from '../forms/components/FormSubmit.js';
import MissingFieldsBanner from '../forms/components/MissingFieldsBanner.js';
import DetailedReviewForm from '../forms/DetailedReviewForm.js';
import QuickReviewForm from '../forms/QuickReviewForm.js';
import { FORM_SCHEMAS, startingValues } from '../forms/reviewValues.js';
import { useDraft } from '../hooks/useDraft.js';
import { useUploadProgress } from '../hooks/useOutbox.js';
import { usePlace } from '../hooks/usePlace.js';
import { useSchemaForm } from '../hooks/useSchemaForm.js';
import { useSendReview } from '../hooks/useSendReview.js';
import { useVisits } from '../hooks/useVisits.js';
import { REVIEW_SCREENS } from '../utils/reviews.js';
import { showToast } from '../utils/toast.js';

const FORMS = { quick: QuickReviewForm, detailed: DetailedReviewForm };

/**
 * Posts a review of the route's kind. With `reviewId` or `visitId` it edits that visit's review, or adds one to it.
 * `draftName` opens the draft of a refused review.
 */
export default function ReviewFormScreen({ route }) {
  const { t } = useTranslation();
  const { restaurantId, reviewId, visitId, draftName, goBackOnSubmit } = route.params;
  const kind = route.name === REVIEW_SCREENS.quick ? 'quick' : 'detailed';
  const needsVisit = Boolean(reviewId ?? visitId);
  const placeQuery = usePlace(restaurantId);
  const { query: pediaQuery, visits } = useVisits({ refetchOnMount: needsVisit && 'always' });
  const visit = visits.find(({ id, review }) => (reviewId ? review?.id === reviewId : id === visitId));
  const place = visit?.restaurant ?? placeQuery.data;

  const renderPlaceholder = (content) => (
    <Screen scroll title={t(`reviews:${kind}.title`)}>
      {content}
    </Screen>
  );

  if (needsVisit && !visit && !pediaQuery.data) return renderPlaceholder(<QueryState query={pediaQuery} />);
  if (reviewId && !visit) {
    const isDeleted = pediaQuery.isSuccess && pediaQuery.fetchStatus === 'idle';
    return renderPlaceholder(
      isDeleted ? (
        <EmptyState icon="comment-off-outline" title={t('reviews:notFound')} />
      ) : (
        <QueryState query={pediaQuery} />
      ),
    );
  }
  if (!place) return renderPlaceholder(<QueryState query={placeQuery} />);

  return (
    <ReviewEditor
      key={draftName ?? reviewId ?? visitId ?? restaurantId}
      defaultKind={kind}
      place={place}
      visit={visit}
      refusedDraftName={draftName}
      goBackOnSubmit={needsVisit || goBackOnSubmit}
    />
  );
}

function ReviewEditor({ defaultKind, place, visit, refusedDraftName, goBackOnSubmit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sendReview = useSendReview();
  const progress = useUploadProgress();
  // Submitting adds the queued review to the visit, which must not switch this form to editing.
  const [initialVisit] = useState(visit);
  const review = initialVisit?.review ?? undefined;
  const kind = review?.kind ?? defaultKind;
  const draftName = refusedDraftName ?? `review/${kind}/${initialVisit?.id ?? place.id}`;
  const Form = FORMS[kind];

  const form = useSchemaForm(FORM_SCHEMAS[kind], {
    defaultValues: startingValues(kind, review),
    async onSubmit(values) {
      const { isQueued } = await sendReview({ place, visit: visit && { ...visit, review }, kind, values, draftName });
      if (isQueued) showToast(t('reviews:queuedToast'), 'warning');
      else showToast(review ? t('reviews:saved') : t('reviews:posted'));

      // The diner can leave the form during a slow upload.
      if (!navigation.isFocused()) return;
      discardDraft();
      if (goBackOnSubmit) navigation.goBack();
      else navigation.popTo('Restaurant', { id: place.id, tab: kind });
    },
  });
  const discardDraft = useDraft(form, draftName);
  const editReview = ({ id }) => navigation.setParams({ visitId: id, draftName: undefined });

  return (
    <Screen
      scroll
      title={review ? t('reviews:edit') : t(`reviews:${kind}.title`)}
      subtitle={place.name}
      offlineMessage={t('reviews:offline')}
      footer={
        <>
          <MissingFieldsBanner
            form={form}
            labels={{ revisit: t('reviews:form.revisit'), tasteScore: t('reviews:form.score') }}
          />
          <FormSubmit form={form} label={review ? t('reviews:save') : t('reviews:post')} />
        </>
      }
    >
      {!review && <DailyLimitBanner form={form} placeId={place.id} kind={kind} onEdit={editReview} />}
      <Form form={form} progress={progress} />
      <DraftStatus form={form} draftName={draftName} onDiscard={discardDraft} />
    </Screen>
  );
}
