import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../theme.js';
import Text from './Text.js';

export default function DayHeading({ label, style }) {
  return (
    <View style={[styles.pill, style]}>
      <Text variant="label" color={colors.navy} role="heading" aria-level={2}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.line,
  },
});
