import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.js';
import ListRow from '../../components/ListRow.js';
import { useCityDates } from '../../hooks/useCityDates.js';
import { useBoard } from '../../hooks/useTables.js';
import { joinFacts } from '../../utils/format.js';
import { canApply } from '../../utils/tables.js';

const MAX_ROWS = 3;

/** The next open tables at `restaurantId` that the diner can apply to instead of posting one. */
export default function ExistingTables({ restaurantId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoment } = useCityDates();
  const tables = useBoard({ restaurantId }).items.filter(canApply).slice(0, MAX_ROWS);
  if (!tables.length) return null;

  return (
    <Card title={t('mates:form.existingTables')}>
      {tables.map(({ id, meetAt, seatsLeft, host }) => (
        <ListRow
          key={id}
          icon="calendar-clock"
          label={formatMoment(meetAt)}
          detail={joinFacts(
            t('mates:seatsLeft', { count: seatsLeft }),
            t('mates:hostSimilarity', { percent: host.similarity }),
          )}
          onPress={() => navigation.navigate('Table', { id })}
        />
      ))}
    </Card>
  );
}
