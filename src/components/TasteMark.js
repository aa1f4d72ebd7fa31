import { StyleSheet, View } from 'react-native';
import { colors } from '../theme.js';

export const MARK_SIZE = 26;

/** A ring for the diner and a square for the place. The square fits in the ring, so equal tastes hide neither. */
export default function TasteMark({ isYours, small }) {
  return <View style={isYours ? [styles.ring, small && styles.smallRing] : styles.square} />;
}

const styles = StyleSheet.create({
  ring: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: MARK_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.navy,
    backgroundColor: colors.white,
  },
  smallRing: { width: 14, height: 14, borderWidth: 2 },
  square: {
    width: 14,
    height: 14,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.deepTeal,
    backgroundColor: colors.mint,
  },
});
