import { useTranslation } from 'react-i18next';
import Button from '../components/Button.js';
import RatePlaceCard from '../components/home/RatePlaceCard.js';
import PagedList from '../components/PagedList.js';
import Screen from '../components/Screen.js';
import SearchForm from '../forms/SearchForm.js';
import { usePlacesToRate } from '../hooks/useRecommendations.js';

export default function RatePlacesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = route.params?.q;
  const places = usePlacesToRate(query);
  const setQuery = (q) => navigation.setParams({ q });
  const openQuickReview = ({ id }) => navigation.navigate('QuickReview', { restaurantId: id, goBackOnSubmit: true });

  return (
    <Screen
      title={t('home:rate.title')}
      subtitle={t('home:rate.why')}
      header={<SearchForm query={query} autoFocus={false} onSearch={setQuery} onClear={() => setQuery(undefined)} />}
      footer={<Button fill label={t('home:done')} onPress={navigation.goBack} />}
    >
      <PagedList
        key={query}
        query={places}
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => <RatePlaceCard place={item} onPress={() => openQuickReview(item)} />}
        empty={{
          icon: 'magnify',
          title: t('search:none.title'),
          action: { label: t('search:none.add'), onPress: () => navigation.navigate('SuggestPlace', { name: query }) },
        }}
      />
    </Screen>
  );
}
