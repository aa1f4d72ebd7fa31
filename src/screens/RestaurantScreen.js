import { useTranslation } from 'react-i18next';
import Button from '../components/Button.js';
import MatchBadges from '../components/MatchBadges.js';
import PagedList from '../components/PagedList.js';
import PlaceFacts from '../components/PlaceFacts.js';
import QueryState from '../components/QueryState.js';
import ReviewCard from '../components/ReviewCard.js';
import Row from '../components/Row.js';
import Screen from '../components/Screen.js';
import SectionTitle from '../components/SectionTitle.js';
import { useCityDates } from '../hooks/useCityDates.js';
import { useOpenedPlace } from '../hooks/useOpenedPlace.js';
import { useReviews } from '../hooks/useReviews.js';
import { useUserId } from '../hooks/useSession.js';
import { joinFacts } from '../utils/format.js';

export default function RestaurantScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const opened = useOpenedPlace(id);
  const reviews = useReviews(id, { kind: 'quick' });
  const userId = useUserId();
  const { formatDay } = useCityDates();
  const place = opened.data;

  if (!place) {
    return (
      <Screen scroll title={t('categories:other')}>
        <QueryState query={opened} />
      </Screen>
    );
  }

  return (
    <Screen
      title={place.name}
      subtitle={joinFacts(t(`categories:${place.category}`), place.address, place.area)}
      header={
        <Row wrap gap={6}>
          <MatchBadges place={place} />
        </Row>
      }
      footer={
        <Button
          fill
          icon="pencil-outline"
          label={t('reviews:quick.write')}
          onPress={() => navigation.navigate('QuickReview', { restaurantId: id })}
        />
      }
    >
      <PagedList
        query={reviews}
        header={
          <>
            <PlaceFacts place={place} />
            <SectionTitle title={t('reviews:quick.list')} />
          </>
        }
        renderItem={({ item }) => (
          <ReviewCard review={item} day={formatDay(item.writtenOn)} isOwn={item.author.id === userId} />
        )}
        empty={{ icon: 'comment-text-outline', title: t('reviews:quick.none'), message: t('reviews:quick.beFirst') }}
      />
    </Screen>
  );
}
