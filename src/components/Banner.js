import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme.js';
import { useAnnouncement } from '../utils/useAnnouncement.js';
import Icon from './Icon.js';
import Row from './Row.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

const TONES = {
  info: { icon: 'information-outline', color: colors.tint },
  success: { icon: 'check-circle-outline', color: colors.mint },
  warning: { icon: 'alert-outline', color: colors.yellow },
  error: { icon: 'alert-circle-outline', color: colors.coral },
};

/** `action` is `{ label, onPress }`. A screen reader announces every `tone` except `info`. */
export default function Banner({
  message,
  tone = 'info',
  icon = TONES[tone].icon,
  action,
  textVariant = 'label',
  style,
}) {
  useAnnouncement(tone === 'info' ? null : message);

  return (
    <Row role="alert" style={[styles.banner, { backgroundColor: TONES[tone].color }, style]}>
      <Icon name={icon} color={colors.text} />
      <Text variant={textVariant} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant={textVariant} align="center" style={styles.link}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.md, borderRadius: radius.control },
  message: { flexGrow: 1, paddingVertical: 10 },
  action: { maxWidth: '35%' },
  link: { textDecorationLine: 'underline' },
});
