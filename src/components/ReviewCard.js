import { useTranslation } from 'react-i18next';
import { colors, matchColor } from '../theme.js';
import { joinFacts } from '../utils/format.js';
import Badge from './Badge.js';
import Card from './Card.js';
import Row from './Row.js';
import Stars from './Stars.js';
import Text from './Text.js';

/** The read-only twin of QuickReviewForm. `day` is when it was written, as it should read. */
export default function ReviewCard({ review, day, isOwn }) {
  const { t } = useTranslation();
  const color = isOwn ? colors.navy : matchColor(review.similarity);

  return (
    <Card testID="review-card" stripe={color}>
      <Row>
        <Text fill variant="strong">
          {review.author.nickname}
        </Text>
        {isOwn ? (
          <Badge label={t('reviews:yours')} />
        ) : (
          <Badge color={color} label={t('reviews:likeYou', { percent: review.similarity })} />
        )}
      </Row>
      {Boolean(review.line) && <Text>{review.line}</Text>}
      <Row wrap>
        <Stars value={review.tasteScore} />
        <Text variant="caption">
          {joinFacts(review.revisit ? t('reviews:wouldReturn') : t('reviews:onceWasEnough'), day)}
        </Text>
      </Row>
    </Card>
  );
}
