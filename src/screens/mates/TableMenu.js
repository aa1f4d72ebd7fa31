import { isUpcoming, statusAfter } from '@kinbite/rules/tableLifecycle';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.js';
import ListRow from '../../components/ListRow.js';
import { usePlanSharing } from '../../hooks/usePlanSharing.js';
import { useUpdateTable } from '../../hooks/useTables.js';
import LeaveAction from './LeaveAction.js';

export default function TableMenu({ table }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharePlan, shareCalendarFile } = usePlanSharing(table);
  const updateTable = useUpdateTable();
  const { id, hosting } = table;
  if (hosting && !isUpcoming(table)) return null;

  const isAttending = isUpcoming(table) && Boolean(hosting || table.chat);
  const hasGuests = table.seatsLeft < table.seats;

  return (
    <Card>
      {isAttending && hasGuests && (
        <ListRow
          icon="share-variant-outline"
          label={t('safety:plan.share')}
          detail={t('safety:plan.shareHint')}
          onPress={sharePlan}
        />
      )}
      {isAttending && <ListRow icon="calendar-export" label={t('safety:plan.calendar')} onPress={shareCalendarFile} />}
      {hosting && statusAfter(table, 'close') && (
        <ListRow
          icon="lock-outline"
          label={t('mates:table.close')}
          disabled={updateTable.isPending}
          onPress={() => updateTable.mutate({ id, status: 'closed' })}
        />
      )}
      {hosting && statusAfter(table, 'reopen') && (
        <ListRow
          icon="lock-open-variant-outline"
          label={t('mates:table.reopen')}
          disabled={updateTable.isPending}
          onPress={() => updateTable.mutate({ id, status: 'open' })}
        />
      )}
      {!hosting && (
        <ListRow
          icon="flag-outline"
          label={t('safety:report.table')}
          onPress={() => navigation.navigate('Report', { targetType: 'request', targetId: id })}
        />
      )}
      <LeaveAction danger as={ListRow} table={table} />
    </Card>
  );
}
