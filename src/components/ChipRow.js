import { ScrollView, StyleSheet } from 'react-native';
import { sizes, space } from '../theme.js';

/** Chips that scroll sideways, out to the edges of the screen. */
export default function ChipRow({ label, role = 'radiogroup', children }) {
  return (
    <ScrollView
      horizontal
      role={role}
      accessibilityLabel={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter, marginVertical: -space.xs },
  // The vertical padding keeps the ScrollView from clipping a raised chip's shadow.
  chips: { gap: space.sm, paddingVertical: space.xs, paddingHorizontal: sizes.gutter },
});
