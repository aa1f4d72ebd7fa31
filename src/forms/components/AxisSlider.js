import { SCALE } from '@kinbite/rules/match';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AxisLabel from '../../components/AxisLabel.js';
import Row from '../../components/Row.js';
import Text from '../../components/Text.js';
import { useParts } from '../../utils/parts.js';

export default function AxisSlider({ axis, value, onChange }) {
  const { t } = useTranslation();
  const { Slider } = useParts();

  return (
    <View>
      <AxisLabel axis={axis} value={value} />
      <Slider
        {...SCALE}
        step={1}
        label={t(`common:axes.${axis}.name`)}
        valueText={t('common:outOf', { value, max: SCALE.max })}
        value={value}
        onChange={onChange}
      />
      <Row>
        <Text fill variant="caption">
          {t(`common:axes.${axis}.low`)}
        </Text>
        <Text variant="caption">{t(`common:axes.${axis}.high`)}</Text>
      </Row>
    </View>
  );
}
