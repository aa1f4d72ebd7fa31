import { DAYS_UNTIL_PURGE, purgeTime } from '@kinbite/rules/deletion';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import ConfirmRow from '../../components/ConfirmRow.js';
import Text from '../../components/Text.js';
import { useCityDates } from '../../hooks/useCityDates.js';
import { useCancelDeletion, useRequestDeletion } from '../../hooks/useDeletion.js';
import { colors } from '../../theme.js';

/** "Delete my data", which turns into the pending status once `requestedAt` is set. */
export default function DeletionCard({ requestedAt }) {
  const { t } = useTranslation();
  const { dayOf, formatDay } = useCityDates();
  const requestDeletion = useRequestDeletion();
  const cancelDeletion = useCancelDeletion();

  if (requestedAt) {
    return (
      <Card stripe={colors.coral} title={t('settings:deletion.pending')}>
        <Text>{t('settings:deletion.status')}</Text>
        <Text variant="strong">{t('settings:deletion.date', { day: formatDay(dayOf(purgeTime(requestedAt))) })}</Text>
        <Button
          label={t('settings:deletion.callOff')}
          busy={cancelDeletion.isPending}
          onPress={() => cancelDeletion.mutate()}
        />
      </Card>
    );
  }

  return (
    <Card>
      <ConfirmRow
        danger
        icon="delete-outline"
        label={t('settings:deletion.action')}
        title={t('settings:deletion.title')}
        message={t('settings:deletion.message', { days: DAYS_UNTIL_PURGE })}
        write={requestDeletion}
      />
    </Card>
  );
}
