import { useTranslation } from 'react-i18next';
import { colors } from '../theme.js';
import { AXIS_ICONS } from '../utils/icons.js';
import Icon from './Icon.js';
import Row from './Row.js';
import Text from './Text.js';

export default function AxisLabel({ axis, value }) {
  const { t } = useTranslation();

  return (
    <Row>
      <Icon name={AXIS_ICONS[axis]} />
      <Text fill variant="strong">
        {t(`common:axes.${axis}.name`)}
      </Text>
      <Text variant="strong" color={colors.navy}>
        {value}
      </Text>
    </Row>
  );
}
