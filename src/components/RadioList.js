import { StyleSheet, View } from 'react-native';
import { colors, space } from '../theme.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** Radio buttons in a column, or smaller ones in a row if `horizontal`. Each option is `{ value, label }`. */
export default function RadioList({ label, options, value, onChange, horizontal, style }) {
  const [selectedVariant, defaultVariant] = horizontal ? ['label', 'detail'] : ['strong', 'body'];

  return (
    <View role="radiogroup" aria-label={label} style={[horizontal && styles.row, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, horizontal && styles.rowOption]}
          >
            <Icon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              size={horizontal ? 18 : 24}
              color={isSelected ? colors.navy : colors.outline}
            />
            <Text variant={isSelected ? selectedVariant : defaultVariant}>{option.label}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  option: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: space.md },
  rowOption: { gap: 6 },
});
