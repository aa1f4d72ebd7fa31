import { useTranslation } from 'react-i18next';
import { colors } from '../theme.js';
import Badge from './Badge.js';
import Card from './Card.js';
import Figures from './Figures.js';
import Row from './Row.js';

/** What a place serves and how its reviews add up, as far as either is known. */
export default function PlaceFacts({ place: { menuKeywords = [], summary } }) {
  const { t } = useTranslation();

  return (
    <>
      {summary.count > 0 && (
        <Card>
          <Figures
            figures={[
              { value: summary.meanScore.toFixed(1), label: t('reviews:summary.meanScore') },
              { value: `${summary.revisitPercent}%`, label: t('reviews:summary.wouldReturn') },
              { value: summary.count, label: t('reviews:summary.reviews', { count: summary.count }) },
            ]}
          />
        </Card>
      )}
      {menuKeywords.length > 0 && (
        <Card title={t('reviews:menu')}>
          <Row wrap gap={6}>
            {menuKeywords.map((dish) => (
              <Badge key={dish} label={dish} color={colors.tint} />
            ))}
          </Row>
        </Card>
      )}
    </>
  );
}
