import { useTranslation } from 'react-i18next';
import { SCORES, starLook } from '../utils/stars.js';
import Icon from './Icon.js';
import Row from './Row.js';

export default function Stars({ value, size = 16 }) {
  const { t } = useTranslation();

  return (
    <Row accessible role="img" aria-label={t('common:stars', { count: value })} gap={0}>
      {SCORES.map((score) => {
        const { icon, color } = starLook(score, value);
        return <Icon key={score} name={icon} color={color} size={size} />;
      })}
    </Row>
  );
}
