import { Platform, Pressable, StyleSheet } from 'react-native';
import { sizes } from '../theme.js';

// iOS has no accessibility trait for `tab`, so VoiceOver would not announce one as a control.
const getPlatformRole = (role) => (role === 'tab' && Platform.OS === 'ios' ? 'button' : role);

/** The base of every control: large enough for a thumb, and visibly pressed. */
export default function Touchable({ role = 'button', disabled, style, ...props }) {
  return (
    <Pressable
      role={getPlatformRole(role)}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target, justifyContent: 'center' },
  dimmed: { opacity: 0.6 },
});
