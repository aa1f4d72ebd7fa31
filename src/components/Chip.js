import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

const STATE_BY_ROLE = { radio: 'aria-checked', checkbox: 'aria-checked', tab: 'aria-selected' };

/** One of a set by default. Give it the role `checkbox` when it toggles alone, `button` when it opens something. */
export default function Chip({
  label,
  icon,
  iconSize = 18,
  selected = false,
  role = 'radio',
  textVariant = 'label',
  style,
  ...props
}) {
  const color = selected ? colors.text : colors.navy;
  const state = STATE_BY_ROLE[role] && { [STATE_BY_ROLE[role]]: selected };

  return (
    <Touchable role={role} style={[styles.chip, selected && styles.selected, style]} {...state} {...props}>
      {icon && <Icon name={icon} size={iconSize} color={color} />}
      <Text variant={textVariant} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
  selected: { backgroundColor: colors.mint },
});
