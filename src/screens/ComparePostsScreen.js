import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PagedList from '../components/PagedList.js';
import CompareCard from '../components/reviews/CompareCard.js';
import ReviewCard from '../components/reviews/ReviewCard.js';
import ReviewSort from '../components/reviews/ReviewSort.js';
import Screen from '../components/Screen.js';
import SectionTitle from '../components/SectionTitle.js';
import { usePlace } from '../hooks/usePlace.js';
import { useReviewCardProps } from '../hooks/useReviewCardProps.js';
import { useComparison, useReviews } from '../hooks/useReviews.js';

export default function ComparePostsScreen({ route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const [sort, setSort] = useState('similar');
  const place = usePlace(id);
  const comparison = useComparison(id);
  const posts = useReviews(id, { sort });
  const cardProps = useReviewCardProps();

  return (
    <Screen title={t('reviews:compare.title')} subtitle={place.data?.name}>
      <PagedList
        query={posts}
        header={
          <>
            <CompareCard query={comparison} />
            <SectionTitle title={t('reviews:compare.all')} />
            <ReviewSort value={sort} onChange={setSort} />
          </>
        }
        renderItem={({ item }) => <ReviewCard {...cardProps(item)} />}
        empty={{ icon: 'comment-text-outline', title: t('reviews:compare.noPosts') }}
      />
    </Screen>
  );
}
