import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

const VARIANTS = {
  primary: { color: colors.white, backgroundColor: colors.navy, borderColor: colors.navy },
  outline: { color: colors.navy, backgroundColor: colors.white, borderColor: colors.navy },
  danger: { color: colors.white, backgroundColor: colors.deepCoral, borderColor: colors.deepCoral },
  plain: { color: colors.navy, borderColor: 'transparent' },
};

/** `fill` shares the free width of a row with the other buttons in it. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  textVariant = 'strong',
  busy,
  disabled,
  fill,
  style,
  ...props
}) {
  const { color, ...surface } = VARIANTS[variant];

  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, surface, fill && styles.fill, style]}
      {...props}
    >
      {busy ? <ActivityIndicator aria-hidden color={color} /> : icon && <Icon name={icon} color={color} />}
      <Text variant={textVariant} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 2,
  },
  fill: { flexGrow: 1 },
});
