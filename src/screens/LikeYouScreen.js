import { useTranslation } from 'react-i18next';
import PagedList from '../components/PagedList.js';
import PlaceCard from '../components/PlaceCard.js';
import Screen from '../components/Screen.js';
import { usePlaceCardProps } from '../hooks/usePlaceCardProps.js';
import { usePosition } from '../hooks/usePosition.js';
import { useLikeYou } from '../hooks/useRecommendations.js';

export default function LikeYouScreen({ navigation }) {
  const { t } = useTranslation();
  const places = useLikeYou();
  const getCardProps = usePlaceCardProps(usePosition().position);

  return (
    <Screen title={t('home:likeYou.title')} subtitle={t('home:likeYou.subtitle')}>
      <PagedList
        query={places}
        renderItem={({ item }) => <PlaceCard {...getCardProps(item)} />}
        empty={{
          icon: 'account-heart-outline',
          title: t('home:likeYou.none'),
          message: t('home:likeYou.how'),
          action: { label: t('home:rate.title'), onPress: () => navigation.navigate('RatePlaces') },
        }}
      />
    </Screen>
  );
}
