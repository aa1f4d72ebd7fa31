import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows, sizes, space } from '../theme.js';

/** A white panel in the middle of the screen, which scrolls when the keyboard or large text leaves it no room. */
export default function CentredPanel({ backdrop, children }) {
  const insets = useSafeAreaInsets();
  const clearance = { paddingTop: insets.top + space.lg, paddingBottom: insets.bottom + space.lg };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.centre, clearance]}>
        {backdrop}
        <View style={styles.panel}>{children}</View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.lg },
  panel: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    gap: space.md,
    padding: 20,
    borderRadius: radius.panel,
    backgroundColor: colors.white,
    ...shadows.raised,
  },
});
