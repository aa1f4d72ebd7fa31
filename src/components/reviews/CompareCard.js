import { similarityAtGap } from '@kinbite/rules/match';
import { LIKE_MINDED_GAP } from '@kinbite/rules/reviews';
import { useTranslation } from 'react-i18next';
import Button from '../Button.js';
import Card from '../Card.js';
import QueryState from '../QueryState.js';
import Text from '../Text.js';
import Comparison from './Comparison.js';

/** `query` is a `useComparison`. `onOpen` adds the way to all the posts. */
export default function CompareCard({ query, title, onOpen }) {
  const { t } = useTranslation();
  if (!query.data) return <QueryState query={query} cards={1} />;

  return (
    <Card title={title}>
      {query.data.everyone.count === 0 ? (
        <Text variant="detail">{t('reviews:compare.none')}</Text>
      ) : (
        <>
          <Comparison comparison={query.data} />
          <Text variant="caption">
            {t('reviews:compare.whoIsAlike', { percent: similarityAtGap(LIKE_MINDED_GAP) })}
          </Text>
          {onOpen && <Button variant="outline" label={t('reviews:compare.open')} onPress={onOpen} />}
        </>
      )}
    </Card>
  );
}
