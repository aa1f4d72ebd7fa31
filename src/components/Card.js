import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, sizes, space } from '../theme.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/**
 * `stripe` is the colour of the left edge. With `onPress` the whole card is one button, so any other control goes in
 * `corner`, where a screen reader can still reach it.
 */
export default function Card({ title, stripe, onPress, corner, style, children, ...props }) {
  const Body = onPress ? Touchable : View;

  return (
    <View style={[styles.card, style]} {...props}>
      <Body onPress={onPress} style={[styles.body, stripe && styles.besideStripe]}>
        {stripe && <View style={[styles.stripe, { backgroundColor: stripe }]} />}
        {title && (
          <Text variant="title" role="heading" aria-level={2}>
            {title}
          </Text>
        )}
        {children}
      </Body>
      {corner && <View style={styles.corner}>{corner}</View>}
    </View>
  );
}

const STRIPE_WIDTH = 6;

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: colors.white, ...shadows.card },
  body: { flexGrow: 1, gap: space.sm, padding: sizes.gutter, borderRadius: radius.card, overflow: 'hidden' },
  besideStripe: { paddingLeft: sizes.gutter + STRIPE_WIDTH },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: STRIPE_WIDTH },
  corner: { position: 'absolute', top: space.xs, right: space.xs, flexDirection: 'row' },
});
