import { useTranslation } from 'react-i18next';
import { colors } from '../theme.js';
import { AXIS_ICONS } from '../utils/icons.js';
import Icon from './Icon.js';
import Row from './Row.js';
import Text from './Text.js';

export default function AxisLabel({ axis, value, textVariant = 'strong', style }) {
  const { t } = useTranslation();

  return (
    <Row style={style}>
      <Icon name={AXIS_ICONS[axis]} />
      <Text fill variant={textVariant}>
        {t(`common:axes.${axis}.name`)}
      </Text>
      {value !== undefined && (
        <Text variant={textVariant} color={colors.navy}>
          {value}
        </Text>
      )}
    </Row>
  );
}
