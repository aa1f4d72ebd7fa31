import { StyleSheet, View } from 'react-native';
import { colors, space } from '../theme.js';
import Text from './Text.js';

const MAX_DISPLAYED_COUNT = 99;

/** Overlays its parent's top right corner. The parent must include `count` in its accessibility label. */
export default function CountBadge({ count }) {
  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="badge" align="center" maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -space.xs,
    right: 0,
    minWidth: 20,
    paddingHorizontal: space.xs,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.coral,
  },
});
