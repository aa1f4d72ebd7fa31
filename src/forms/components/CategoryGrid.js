import { CATEGORIES, CUISINES } from '@kinbite/rules/categories';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Chip from '../../components/Chip.js';
import { space } from '../../theme.js';
import { CATEGORY_ICONS } from '../../utils/icons.js';

const LARGE_TEXT_SCALE = 1.2;

/** Picks a diner's cuisines, or with `single` the one category of a place. */
export default function CategoryGrid({ label, value, onChange, single }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();

  function toggle(category) {
    onChange(value.includes(category) ? value.filter((other) => other !== category) : [...value, category]);
  }

  return (
    <View role={single ? 'radiogroup' : 'group'} aria-label={label} style={styles.grid}>
      {(single ? CATEGORIES : CUISINES).map((category) => (
        <Chip
          key={category}
          role={single ? 'radio' : 'checkbox'}
          label={t(`categories:${category}`)}
          icon={CATEGORY_ICONS[category]}
          iconSize={26}
          textVariant="badge"
          selected={single ? value === category : value.includes(category)}
          onPress={() => (single ? onChange(category) : toggle(category))}
          style={[styles.tile, fontScale > LARGE_TEXT_SCALE && styles.wideTile]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexDirection: 'column', flexGrow: 1, flexBasis: '22%', gap: 2, paddingHorizontal: 0, paddingVertical: 10 },
  wideTile: { flexBasis: '45%' },
});
