import { distanceMetres } from '@kinbite/rules/geo';
import { statusAfter } from '@kinbite/rules/tableLifecycle';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import ChatButton from '../../components/mates/ChatButton.js';
import TableCard from '../../components/mates/TableCard.js';
import PagedList from '../../components/PagedList.js';
import Text from '../../components/Text.js';
import { useCityDates } from '../../hooks/useCityDates.js';
import { usePosition } from '../../hooks/usePosition.js';
import { useApplyToTable } from '../../hooks/useTables.js';
import { colors } from '../../theme.js';
import { canApply } from '../../utils/tables.js';

/** A PagedList of tables, each with the diner's primary action. */
export default function TableList(listProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoment } = useCityDates();
  const { position } = usePosition();
  const apply = useApplyToTable();
  const openTable = ({ id }) => navigation.navigate('Table', { id });

  function renderAction(table) {
    if (table.waiting > 0 && statusAfter(table, 'seat')) {
      return <Button label={t('mates:applicantCount', { count: table.waiting })} onPress={() => openTable(table)} />;
    }
    if (table.chat) return <ChatButton table={table} variant={table.unread ? 'primary' : 'outline'} />;
    if (canApply(table)) {
      const busy = apply.isPending && apply.variables === table.id;
      return <Button label={t('mates:apply')} busy={busy} onPress={() => apply.mutate(table.id)} />;
    }
    return (
      table.myApplication && (
        <Text variant="label" color={colors.muted}>
          {t(`mates:application.${table.myApplication.status}`)}
        </Text>
      )
    );
  }

  return (
    <PagedList
      {...listProps}
      renderItem={({ item }) => (
        <TableCard
          table={item}
          meetAtText={formatMoment(item.meetAt)}
          distance={position && distanceMetres(position, item.restaurant)}
          onPress={() => openTable(item)}
        >
          {renderAction(item)}
        </TableCard>
      )}
    />
  );
}
