import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space } from '../theme.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

const STATE_BY_ROLE = { radio: 'aria-checked', checkbox: 'aria-checked', tab: 'aria-selected' };

/**
 * One of a set by default. Give it the role `checkbox` when it toggles alone, `button` when it opens something.
 * `mark` adds a dot, and tells a screen reader what it means. `raised` is for a chip over the map.
 */
export default function Chip({
  label,
  icon,
  iconSize = 18,
  mark,
  selected = false,
  raised,
  role = 'radio',
  textVariant = 'label',
  style,
  ...props
}) {
  const color = selected ? colors.text : colors.navy;
  const state = STATE_BY_ROLE[role] && { [STATE_BY_ROLE[role]]: selected };

  return (
    <Touchable
      role={role}
      accessibilityHint={mark}
      style={[styles.chip, raised && styles.raised, selected && styles.selected, style]}
      {...state}
      {...props}
    >
      {icon && <Icon name={icon} size={iconSize} color={color} />}
      <Text variant={textVariant} color={color} align="center">
        {label}
      </Text>
      {mark && <View style={[styles.mark, { backgroundColor: color }]} />}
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
  mark: { position: 'absolute', top: space.sm, right: space.sm, width: 8, height: 8, borderRadius: 4 },
  raised: { backgroundColor: colors.white, ...shadows.card },
  selected: { backgroundColor: colors.mint },
});
