import { StyleSheet, View } from 'react-native';
import { space } from '../theme.js';
import { useLayout } from '../utils/useLayout.js';
import Chip from './Chip.js';

/** Four columns of icon tiles, or two with large text. Each of `tiles` is a Chip's props. */
export default function TileGrid({ label, role, tiles }) {
  const { isLargeText } = useLayout();
  // Just under a half or a quarter, so that floating-point rounding cannot wrap a row early.
  const minWidth = isLargeText ? '49.9%' : '24.9%';

  return (
    <View role={role} aria-label={label} style={styles.grid}>
      {tiles.map((tile) => (
        <View key={tile.label} style={[styles.cell, { minWidth }]}>
          <Chip
            role={role === 'radiogroup' ? 'radio' : 'checkbox'}
            iconSize={26}
            textVariant="badge"
            style={styles.tile}
            {...tile}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { flexGrow: 1, padding: space.xs },
  tile: { flexGrow: 1, flexDirection: 'column', gap: 2, paddingHorizontal: 0, paddingVertical: 10 },
});
