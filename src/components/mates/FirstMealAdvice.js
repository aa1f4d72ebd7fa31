import { useTranslation } from 'react-i18next';
import { colors } from '../../theme.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import Row from '../Row.js';
import Text from '../Text.js';

export default function FirstMealAdvice() {
  const { t } = useTranslation();
  const tipsByIcon = {
    'storefront-outline': t('safety:advice.meetThere'),
    'share-variant-outline': t('safety:advice.tellSomeone'),
    'wallet-outline': t('safety:advice.money'),
    'exit-run': t('safety:advice.leave'),
  };

  return (
    <Card title={t('safety:advice.title')} stripe={colors.navy}>
      {Object.entries(tipsByIcon).map(([icon, tip]) => (
        <Row key={icon}>
          <Icon name={icon} />
          <Text variant="detail">{tip}</Text>
        </Row>
      ))}
    </Card>
  );
}
