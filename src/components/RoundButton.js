import { StyleSheet } from 'react-native';
import { colors, shadows } from '../theme.js';
import IconButton from './IconButton.js';

/** The ringed button that floats over a list or the map. */
export default function RoundButton({ style, ...props }) {
  return <IconButton size={28} style={[styles.ring, style]} {...props} />;
}

const styles = StyleSheet.create({
  ring: {
    width: 60,
    height: 60,
    borderRadius: 30,
    borderWidth: 4,
    borderColor: colors.navy,
    backgroundColor: colors.white,
    ...shadows.raised,
  },
});
