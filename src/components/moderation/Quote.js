import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme.js';
import Text from '../Text.js';

/** A diner's words, set apart from the app's own. */
export default function Quote({ caption, text, marked }) {
  if (!text) return null;

  return (
    <View style={[styles.quote, marked && styles.marked]}>
      {Boolean(caption) && <Text variant="caption">{caption}</Text>}
      <Text>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {
    padding: space.sm,
    borderWidth: 2,
    borderColor: colors.tint,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  marked: { borderColor: colors.coral },
});
