import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../utils/format.js';
import Row from '../Row.js';
import Stars from '../Stars.js';
import Text from '../Text.js';
import ReviewDetails from './ReviewDetails.js';

/** The read-only twin of the review forms, to be put in a Card. */
export default function ReviewContent({ review }) {
  const { t } = useTranslation();
  const { line, tasteScore, revisit, company, body } = review;
  const verdict = revisit ? t('reviews:wouldReturn') : t('reviews:onceWasEnough');

  return (
    <>
      {Boolean(line) && <Text variant={body ? 'strong' : 'body'}>{line}</Text>}
      <Row wrap>
        <Stars value={tasteScore} />
        <Text variant="caption">{joinFacts(verdict, company && t(`reviews:company.${company}`))}</Text>
      </Row>
      {/* The key keeps a recycled list row from showing the next review unfolded. */}
      {Boolean(body) && <ReviewDetails key={review.id} review={review} />}
    </>
  );
}
