import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../theme.js';
import CentredPanel from './CentredPanel.js';
import Text, { MaxFontScaleContext } from './Text.js';

/** The scrim, Android's back button and Escape all call `onClose`. Give it a button that does so too. */
export default function Dialog({ visible, title, message, onClose, children }) {
  const isMotionReduced = useReducedMotion();
  if (!visible) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.scrim} onAccessibilityEscape={onClose}>
        <CentredPanel
          backdrop={<Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />}
        >
          {/* A dialog opened from a header scrolls, so it does not inherit the header's limit. */}
          <MaxFontScaleContext value={undefined}>
            <Text variant="heading" role="heading" aria-level={2}>
              {title}
            </Text>
            {Boolean(message) && <Text color={colors.muted}>{message}</Text>}
            {children}
          </MaxFontScaleContext>
        </CentredPanel>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
});
