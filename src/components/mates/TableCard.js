import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme.js';
import { STATUS_COLORS } from '../../utils/tables.js';
import Badge from '../Badge.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import PlaceHeading from '../PlaceHeading.js';
import Row from '../Row.js';
import Text from '../Text.js';
import Touchable from '../Touchable.js';

/** `meetAtText` is the formatted meeting time, and `distance` is in metres. `children` follow the badges. */
export default function TableCard({ table, meetAtText, distance, onPress, children }) {
  const { t } = useTranslation();
  const { status, seatsLeft, hosting, host } = table;

  return (
    <Card testID="table-card" stripe={STATUS_COLORS[status]}>
      <Touchable onPress={onPress} style={styles.summary}>
        <PlaceHeading place={table.restaurant} distance={distance} />
        <Row gap={6} style={styles.meetAt}>
          <Icon name="calendar-clock" />
          <Text variant="strong" color={colors.navy}>
            {meetAtText}
          </Text>
        </Row>
        {Boolean(table.note) && (
          <Text variant="detail" color={colors.text}>
            {table.note}
          </Text>
        )}
      </Touchable>
      <Row wrap gap={6}>
        <Badge
          color={STATUS_COLORS[status]}
          label={status === 'open' ? t('mates:seatsLeft', { count: seatsLeft }) : t(`mates:status.${status}`)}
        />
        <Badge label={hosting ? t('mates:youHost') : t('mates:hostSimilarity', { percent: host.similarity })} />
        <Row style={styles.action}>{children}</Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xs },
  meetAt: { marginTop: space.xs },
  action: { marginLeft: 'auto' },
});
