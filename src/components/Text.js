import { Text as NativeText } from 'react-native';
import { typography } from '../theme.js';

/** `variant` names a style of the theme's typography. `fill` takes the free width of a row. */
export default function Text({ variant = 'body', color, align, fill, style, ...props }) {
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      style={[
        typography[variant],
        fill ? { flex: 1 } : { flexShrink: 1 },
        color && { color },
        align && { textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
