import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Dialog from '../../components/Dialog.js';
import ListRow from '../../components/ListRow.js';
import Row from '../../components/Row.js';
import Text from '../../components/Text.js';
import { useCityDates } from '../../hooks/useCityDates.js';
import { useChangeVisitDate } from '../../hooks/useVisits.js';
import { useParts } from '../../utils/parts.js';
import { REVIEW_SCREENS } from '../../utils/reviews.js';

export default function EditVisitDialog({ visit, onClose }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { DatePicker } = useParts();
  const { dayOf, formatDay } = useCityDates();
  const changeDate = useChangeVisitDate();
  const [visitedOn, setVisitedOn] = useState(visit.visitedOn);
  const isDateChanged = visitedOn !== visit.visitedOn;

  function saveAndClose() {
    if (isDateChanged) changeDate.mutate({ visit, visitedOn });
    onClose();
  }

  function openReviewForm(kind) {
    saveAndClose();
    navigate(REVIEW_SCREENS[kind], { restaurantId: visit.restaurant.id, visitId: visit.id });
  }

  return (
    <Dialog visible title={visit.restaurant.name} onClose={onClose}>
      {visit.review ? (
        <ListRow icon="pencil-outline" label={t('reviews:edit')} onPress={() => openReviewForm(visit.review.kind)} />
      ) : (
        <>
          <ListRow icon="star-outline" label={t('reviews:quick.write')} onPress={() => openReviewForm('quick')} />
          <ListRow icon="text-long" label={t('reviews:detailed.write')} onPress={() => openReviewForm('detailed')} />
        </>
      )}
      <Text variant="strong">{t('pedia:edit.date')}</Text>
      <Row>
        <DatePicker
          mode="date"
          label={t('pedia:edit.date')}
          value={visitedOn}
          valueText={formatDay(visitedOn)}
          max={dayOf(Date.now())}
          onChange={setVisitedOn}
        />
      </Row>
      <Row wrap>
        <Button fill variant="outline" label={t('common:cancel')} onPress={onClose} />
        <Button fill label={t('pedia:edit.saveDate')} disabled={!isDateChanged} onPress={saveAndClose} />
      </Row>
    </Dialog>
  );
}
