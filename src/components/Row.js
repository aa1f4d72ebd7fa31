import { StyleSheet, View } from 'react-native';
import { space } from '../theme.js';

export default function Row({ gap = space.sm, wrap, fill, style, ...props }) {
  return <View style={[styles.row, { gap }, wrap && styles.wrap, fill && styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
