import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows, sizes } from '../theme.js';
import { hideToast, useToast } from '../utils/toast.js';
import Banner from './Banner.js';

const VISIBLE_MS = 4000;
const ABOVE_BOTTOM_BAR = 88;

/** Draws what `showToast` was last given. */
export default function Toast() {
  const { toast } = useToast();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;

  return (
    <View style={[styles.container, { bottom: insets.bottom + ABOVE_BOTTOM_BAR }]}>
      {/* The key makes a screen reader announce a repeated message again. */}
      <Banner key={toast.shownAt} message={toast.message} tone={toast.tone} style={styles.toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: sizes.gutter,
    right: sizes.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: { maxWidth: '100%', ...shadows.raised },
});
