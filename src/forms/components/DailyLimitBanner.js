import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner.js';
import { useCityDates } from '../../hooks/useCityDates.js';
import { useVisits } from '../../hooks/useVisits.js';

/** Warns if the diner already wrote a review of `kind` for `placeId` today. `onEdit` receives that review's visit. */
export default function DailyLimitBanner({ form, placeId, kind, onEdit }) {
  const { t } = useTranslation();
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  const today = useCityDates().dayOf(Date.now());
  const reviewedVisit = useVisits().visits.find(
    ({ restaurant, review }) => restaurant.id === placeId && review?.kind === kind && review.writtenOn === today,
  );

  // Once `form` is submitted, the visits include its own review.
  if (!reviewedVisit || isSubmitting || isSubmitSuccessful) return null;
  return (
    <Banner
      tone="warning"
      message={t(`reviews:${kind}.dailyLimit`)}
      action={{ label: t('reviews:edit'), onPress: () => onEdit(reviewedVisit) }}
    />
  );
}
