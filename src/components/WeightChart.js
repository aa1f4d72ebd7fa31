import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme.js';
import { CATEGORY_ICONS } from '../utils/icons.js';
import Icon from './Icon.js';
import Meter from './Meter.js';
import Row from './Row.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** A bar per category, highest weight first. Pressing one calls `onSelect(category)`. */
export default function WeightChart({ categoryWeights, onSelect }) {
  const { t } = useTranslation();
  const entries = Object.entries(categoryWeights).sort(([, a], [, b]) => b - a);

  return (
    <View>
      {entries.map(([category, weight]) => (
        <Touchable
          key={category}
          aria-label={`${t(`categories:${category}`)}, ${weight.toFixed(2)}`}
          onPress={() => onSelect(category)}
        >
          <Row>
            <Icon name={CATEGORY_ICONS[category]} />
            <Text variant="label" style={styles.name}>
              {t(`categories:${category}`)}
            </Text>
            <Meter share={weight} style={styles.bar} />
            <Text variant="label" color={colors.navy} style={styles.value}>
              {weight.toFixed(2)}
            </Text>
          </Row>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  name: { flex: 2 },
  bar: { flex: 3 },
  value: { fontVariant: ['tabular-nums'] },
});
