import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../theme.js';
import Icon from './Icon.js';
import Row from './Row.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** A row of a menu card. With `onPress` it is a button with a chevron. */
export default function ListRow({ icon, label, detail, danger, trailing, onPress, ...props }) {
  const color = danger ? colors.deepCoral : undefined;

  const row = (
    <Row wrap gap={space.md} style={styles.row}>
      {icon && <Icon name={icon} size={24} color={color} />}
      <View style={styles.texts}>
        <Text variant="strong" color={color}>
          {label}
        </Text>
        {Boolean(detail) && <Text variant="detail">{detail}</Text>}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" size={24} color={colors.outline} />)}
    </Row>
  );

  if (!onPress) return row;
  return (
    <Touchable onPress={onPress} {...props}>
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target, alignContent: 'center' },
  // With large text, a wide `trailing` wraps to the next line instead of splitting the label's words.
  texts: { flex: 1, minWidth: '45%' },
});
