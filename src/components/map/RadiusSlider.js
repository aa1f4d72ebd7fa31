import { RADIUS_KM } from '@kinbite/rules/geo';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme.js';
import { useParts } from '../../utils/parts.js';
import Row from '../Row.js';
import Text from '../Text.js';

export default function RadiusSlider({ value, onChange }) {
  const { t } = useTranslation();
  const { Slider } = useParts();
  const valueText = t('common:distance.kilometres', { kilometres: value });

  return (
    <Row style={styles.row}>
      <View style={styles.slider}>
        <Slider
          label={t('map:radius')}
          valueText={valueText}
          value={value}
          {...RADIUS_KM}
          step={0.5}
          onChange={onChange}
        />
      </View>
      <Text aria-hidden variant="label" color={colors.navy} align="right" style={styles.value}>
        {valueText}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The slider's touch target is taller than its track; negative margins return that height to the map.
  row: { marginBottom: -space.sm, marginTop: -space.xs },
  slider: { flex: 1 },
  value: { minWidth: 48 },
});
