import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../theme.js';
import Chip from './Chip.js';

/** Tabs side by side, or with the role `radiogroup` a form's choice. Each option is `{ value, label, icon?, mark? }`. */
export default function Segmented({ options, value, onChange, label, role = 'tablist' }) {
  return (
    <View role={role} aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={role === 'tablist' ? 'tab' : 'radio'}
          label={option.label}
          icon={option.icon}
          mark={option.mark}
          textVariant="strong"
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.card + space.xs,
    backgroundColor: colors.tint,
  },
  segment: { flex: 1, paddingHorizontal: space.xs },
});
