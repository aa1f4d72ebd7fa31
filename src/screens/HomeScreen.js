import { useTranslation } from 'react-i18next';
import CategoryChips from '../components/CategoryChips.js';
import Logo from '../components/Logo.js';
import PagedList from '../components/PagedList.js';
import PlaceCard from '../components/PlaceCard.js';
import ProfilePrompt from '../components/ProfilePrompt.js';
import QueryState from '../components/QueryState.js';
import Screen from '../components/Screen.js';
import SectionTitle from '../components/SectionTitle.js';
import { useCity } from '../hooks/useCity.js';
import { useMe } from '../hooks/useMe.js';
import { useRecommendations } from '../hooks/useRecommendations.js';
import { useParts } from '../utils/parts.js';

export default function HomeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const me = useMe();
  const city = useCity();
  const profile = me.data?.profile;

  return (
    <Screen scroll={!profile} title={t('common:appName')} subtitle={city.data?.name} leading={<Logo size={44} />}>
      {!me.data && <QueryState query={me} />}
      {me.data && !profile && <ProfilePrompt />}
      {profile && (
        <ForYou
          favourites={profile.categories}
          category={route.params?.category}
          onCategory={(category) => navigation.setParams({ category })}
        />
      )}
    </Screen>
  );
}

function ForYou({ favourites, category, onCategory }) {
  const { t } = useTranslation();
  const { AdSlot } = useParts();
  const places = useRecommendations({ category });

  return (
    <PagedList
      query={places}
      items={places.rows}
      header={
        <>
          <CategoryChips value={category} onChange={onCategory} favourites={favourites} />
          <SectionTitle title={t('home:forYou')} />
        </>
      }
      renderItem={({ item }) => (item.rowType === 'ad' ? <AdSlot placement="home" /> : <PlaceCard place={item} />)}
      empty={{
        title: t('home:empty.title'),
        action: category && { label: t('home:empty.action'), onPress: () => onCategory(undefined) },
      }}
    />
  );
}
