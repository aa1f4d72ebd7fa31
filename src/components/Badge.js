import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme.js';
import Row from './Row.js';
import Text from './Text.js';

/** Filled when given a `color`, outlined otherwise. */
export default function Badge({ label, color }) {
  return (
    <Row style={[styles.badge, color && { backgroundColor: color, borderColor: color }]}>
      <Text variant="badge" color={color ? colors.text : colors.deepTeal}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.deepTeal,
    backgroundColor: colors.white,
  },
});
