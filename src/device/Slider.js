import NativeSlider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../theme.js';

const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

/** `valueText` is what a screen reader says, where the platform's slider would say a percentage. */
export default function Slider({ label, valueText, value, min, max, step, onChange }) {
  function adjust({ nativeEvent }) {
    const next = nativeEvent.actionName === 'increment' ? value + step : value - step;
    onChange(Math.min(max, Math.max(min, next)));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ADJUSTMENTS}
      onAccessibilityAction={adjust}
    >
      <NativeSlider
        importantForAccessibility="no-hide-descendants"
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={colors.mint}
        maximumTrackTintColor={colors.grey}
        thumbTintColor={colors.navy}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.target },
});
