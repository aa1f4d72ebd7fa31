import { quickReviewSchema } from '@kinbite/rules/reviews';
import { useTranslation } from 'react-i18next';
import Screen from '../components/Screen.js';
import FormSubmit from '../forms/components/FormSubmit.js';
import LeaveGuard from '../forms/components/LeaveGuard.js';
import QuickReviewForm from '../forms/QuickReviewForm.js';
import { usePlace } from '../hooks/usePlace.js';
import { usePostReview } from '../hooks/useReviews.js';
import { useSchemaForm } from '../hooks/useSchemaForm.js';
import { showToast } from '../utils/toast.js';

export default function QuickReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { restaurantId } = route.params;
  const place = usePlace(restaurantId);
  const postReview = usePostReview();
  const form = useSchemaForm(quickReviewSchema, {
    defaultValues: { revisit: null, tasteScore: null, line: '' },
    async onSubmit(review) {
      await postReview.mutateAsync({ ...review, restaurantId, kind: 'quick' });
      showToast(t('reviews:posted'));
      navigation.popTo('Restaurant', { id: restaurantId });
    },
  });

  return (
    <Screen
      scroll
      title={t('reviews:quick.title')}
      subtitle={place.data?.name}
      footer={<FormSubmit form={form} label={t('reviews:post')} />}
    >
      <QuickReviewForm form={form} />
      <LeaveGuard form={form} />
    </Screen>
  );
}
