import { REVIEW_KINDS } from '@kinbite/rules/reviews';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../components/Badge.js';
import Button from '../components/Button.js';
import MatchBadges from '../components/MatchBadges.js';
import MiniMap from '../components/MiniMap.js';
import PagedList from '../components/PagedList.js';
import PlaceActions from '../components/PlaceActions.js';
import PlaceFacts from '../components/PlaceFacts.js';
import QueryState from '../components/QueryState.js';
import CompareCard from '../components/reviews/CompareCard.js';
import ReviewCard from '../components/reviews/ReviewCard.js';
import ReviewSort from '../components/reviews/ReviewSort.js';
import Row from '../components/Row.js';
import SaveButton from '../components/SaveButton.js';
import Screen from '../components/Screen.js';
import Segmented from '../components/Segmented.js';
import WhyThisMatch from '../components/WhyThisMatch.js';
import LogVisitCard from '../forms/pedia/LogVisitCard.js';
import { useMatchExplanation } from '../hooks/useMatchExplanation.js';
import { useOpenedPlace } from '../hooks/useOpenedPlace.js';
import { useReviewCardProps } from '../hooks/useReviewCardProps.js';
import { useComparison, useCountReviews, useReviews } from '../hooks/useReviews.js';
import { useToggleSave } from '../hooks/useToggleSave.js';
import { space } from '../theme.js';
import { joinFacts } from '../utils/format.js';
import { useLayout } from '../utils/useLayout.js';

// A tab starts short, or what lies under an endless list could never be reached.
const FIRST_REVIEWS = 4;

export default function RestaurantScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { id, tab } = route.params;
  const kind = REVIEW_KINDS.includes(tab) ? tab : 'quick';
  const [sort, setSort] = useState('similar');
  const [unfoldedKind, unfold] = useState(null);
  const opened = useOpenedPlace(id);
  const explanation = useMatchExplanation(id);
  const reviews = useReviews(id, { kind, sort });
  const comparison = useComparison(id);
  const cardProps = useReviewCardProps();
  const toggleSave = useToggleSave();
  const place = opened.data;
  const countReviews = useCountReviews(place);

  if (!place) {
    return (
      <Screen scroll title={t('categories:other')}>
        <QueryState query={opened} />
      </Screen>
    );
  }

  const isFolded = unfoldedKind !== kind && reviews.items.length > FIRST_REVIEWS;
  const tabs = REVIEW_KINDS.map((value) => ({
    value,
    label: t(`reviews:${value}.tab`, { total: countReviews(value) ?? '' }),
  }));

  return (
    <Screen
      title={place.name}
      subtitle={joinFacts(t(`categories:${place.category}`), place.address, place.area)}
      actions={<SaveButton place={place} onToggle={toggleSave} />}
      header={
        <Row wrap gap={6}>
          <MatchBadges place={place} />
          {place.betterWithCompany && <Badge label={t('reviews:company.together')} />}
        </Row>
      }
      footer={<PlaceActions place={place} />}
    >
      <PagedList
        query={reviews}
        {...(isFolded && { items: reviews.items.slice(0, FIRST_REVIEWS), onEndReached: null })}
        header={
          <>
            <View style={[styles.overview, isWide && styles.twoColumns]}>
              <MiniMap place={place} style={isWide && styles.column} />
              <View style={isWide && styles.column}>
                <WhyThisMatch query={explanation} />
              </View>
            </View>
            <Segmented
              label={t('reviews:tabs')}
              options={tabs}
              value={kind}
              onChange={(value) => navigation.setParams({ tab: value })}
            />
            {place.reviewCounts?.[kind] > 1 && <ReviewSort value={sort} onChange={setSort} />}
          </>
        }
        renderItem={({ item }) => <ReviewCard {...cardProps(item)} />}
        empty={{
          icon: 'comment-text-outline',
          title: t(`reviews:${kind}.none`),
          message: t(`reviews:${kind}.beFirst`),
        }}
        footer={
          <>
            {isFolded && (
              <Button variant="plain" icon="chevron-down" label={t('reviews:showAll')} onPress={() => unfold(kind)} />
            )}
            <LogVisitCard place={place} />
            <CompareCard
              query={comparison}
              title={t('reviews:compare.title')}
              onOpen={() => navigation.navigate('ComparePosts', { id })}
            />
            <PlaceFacts place={place} />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: space.md },
  twoColumns: { flexDirection: 'row' },
  column: { flex: 1 },
});
