import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { colors, radius, shadows, sizes, space } from '../../theme.js';

/** A bottom sheet that opens on mount and calls `onClose` after a swipe down or Android's back button. */
export default function PinSheet({ onClose, onLayout, children }) {
  const subscribeToBackButton = useCallback(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);
  useFocusEffect(subscribeToBackButton);

  return (
    // As one accessible element, the sheet would hide the card's controls from a screen reader.
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      enableOverDrag={false}
      handleComponent={null}
      backgroundComponent={null}
      onClose={onClose}
    >
      <BottomSheetView>
        <View onLayout={onLayout} style={styles.sheet}>
          <View style={styles.handle} />
          <View style={styles.content}>{children}</View>
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    alignItems: 'center',
    paddingHorizontal: sizes.gutter,
    paddingBottom: space.md,
    borderTopLeftRadius: radius.header,
    borderTopRightRadius: radius.header,
    backgroundColor: colors.white,
    ...shadows.raised,
  },
  handle: { width: 40, height: 4, marginVertical: 10, borderRadius: 2, backgroundColor: colors.grey },
  content: { width: '100%', maxWidth: sizes.readableWidth },
});
