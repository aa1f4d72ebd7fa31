import { AXES, SCALE } from '@kinbite/rules/match';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme.js';
import AxisLabel from './AxisLabel.js';
import Badge from './Badge.js';
import Card from './Card.js';
import Meter from './Meter.js';
import Row from './Row.js';

/** The read-only twin of ProfileForm. */
export default function TasteSummary({ profile }) {
  const { t } = useTranslation();

  return (
    <Card title={t('auth:me.taste')}>
      {AXES.map((axis) => (
        <View key={axis} style={styles.axis}>
          <AxisLabel axis={axis} value={t('common:outOf', { value: profile[axis], max: SCALE.max })} />
          <Meter share={profile[axis] / SCALE.max} />
        </View>
      ))}
      <Row wrap gap={6}>
        {profile.categories.map((category) => (
          <Badge key={category} label={t(`categories:${category}`)} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  axis: { gap: 6, marginBottom: space.sm },
});
