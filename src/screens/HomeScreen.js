import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import LocationFilterButton from '../components/home/LocationFilterButton.js';
import SearchBar from '../components/home/SearchBar.js';
import Logo from '../components/Logo.js';
import ProfilePrompt from '../components/ProfilePrompt.js';
import QueryState from '../components/QueryState.js';
import Screen from '../components/Screen.js';
import LocationFilterForm from '../forms/LocationFilterForm.js';
import { useCity } from '../hooks/useCity.js';
import { useMe } from '../hooks/useMe.js';
import ForYouList from './home/ForYouList.js';

/** The filters are the route's params: `nearMe`, `area`, `category`, `company`, `notBeen` and `hideWouldNotReturn`. */
export default function HomeScreen({ navigation, route: { params: filters = {} } }) {
  const { t } = useTranslation();
  const me = useMe();
  const cityName = useCity().data?.name;
  const [isLocationFormOpen, setLocationFormOpen] = useState(false);
  const profile = me.data?.profile;
  const locationLabel = filters.nearMe ? t('home:where.nearMe') : (filters.area ?? t('home:where.wholeCity'));

  return (
    <Screen
      scroll={!profile}
      title={t('common:appName')}
      leading={<Logo size={40} />}
      actions={profile && <LocationFilterButton label={locationLabel} onPress={() => setLocationFormOpen(true)} />}
      header={profile && <SearchBar onPress={() => navigation.navigate('Search')} />}
    >
      {!me.data && <QueryState query={me} />}
      {me.data && !profile && <ProfilePrompt />}
      {profile && (
        <ForYouList
          cityName={cityName}
          favourites={profile.categories}
          filters={filters}
          onFilter={navigation.setParams}
        />
      )}
      {isLocationFormOpen && (
        <LocationFilterForm
          value={filters}
          onChange={navigation.setParams}
          onClose={() => setLocationFormOpen(false)}
        />
      )}
    </Screen>
  );
}
