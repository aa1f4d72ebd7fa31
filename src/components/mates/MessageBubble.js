import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space } from '../../theme.js';
import Text from '../Text.js';
import Touchable from '../Touchable.js';

/** `senderName` is rendered above the bubble, and `caption` (timestamp or delivery state) below it. */
export default function MessageBubble({ text, isOwn, senderName, caption, hasFailed, onPress }) {
  const Bubble = onPress ? Touchable : View;

  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      {Boolean(senderName) && (
        <Text variant="badge" color={colors.navy}>
          {senderName}
        </Text>
      )}
      <Bubble onPress={onPress} style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
        <Text testID="message" color={isOwn && colors.white}>
          {text}
        </Text>
      </Bubble>
      {Boolean(caption) && (
        <Text variant="caption" color={hasFailed && colors.deepCoral} align={isOwn && 'right'}>
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', gap: 3 },
  ownMessage: { alignItems: 'flex-end' },
  bubble: { maxWidth: '82%', paddingHorizontal: 14, paddingVertical: 11, borderRadius: radius.panel },
  ownBubble: { borderBottomRightRadius: space.xs, backgroundColor: colors.navy },
  otherBubble: { borderTopLeftRadius: space.xs, backgroundColor: colors.white, ...shadows.card },
});
