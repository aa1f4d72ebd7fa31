import { StyleSheet, View } from 'react-native';
import { colors, space } from '../theme.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** A choice whose options are too long to sit side by side. Each is `{ value, label }`. */
export default function RadioList({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <Icon
              name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
              size={24}
              color={chosen ? colors.navy : colors.outline}
            />
            <Text fill variant={chosen ? 'strong' : 'body'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
