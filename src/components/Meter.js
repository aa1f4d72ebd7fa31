import { StyleSheet, View } from 'react-native';
import { colors, space } from '../theme.js';

/** A bar filled to `share`, from 0 to 1. It is decorative: put the figure beside it. */
export default function Meter({ share, color = colors.mint, style }) {
  return (
    <View aria-hidden style={[styles.bar, style]}>
      <View style={[styles.bar, { width: `${100 * share}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: space.sm, borderRadius: space.xs, backgroundColor: colors.line },
});
