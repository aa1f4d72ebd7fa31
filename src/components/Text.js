import { createContext, use } from 'react';
import { Text as NativeText } from 'react-native';
import { typography } from '../theme.js';

/** Sets `maxFontSizeMultiplier` for every Text inside it. Undefined means no limit. */
export const MaxFontScaleContext = createContext(undefined);

/** `variant` names a style of the theme's typography. `fill` takes the free width of a row. */
export default function Text({ variant = 'body', color, align, fill, style, ...props }) {
  const maxFontScale = use(MaxFontScaleContext);

  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={maxFontScale}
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
