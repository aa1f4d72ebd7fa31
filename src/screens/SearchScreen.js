import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import Banner from '../components/Banner.js';
import EmptyState from '../components/EmptyState.js';
import NoPlacesFound from '../components/NoPlacesFound.js';
import PagedList from '../components/PagedList.js';
import PlaceCard from '../components/PlaceCard.js';
import RecentSearches from '../components/RecentSearches.js';
import Screen from '../components/Screen.js';
import SearchTabs from '../components/SearchTabs.js';
import Skeleton from '../components/Skeleton.js';
import SearchForm from '../forms/SearchForm.js';
import { usePlaceCardProps } from '../hooks/usePlaceCardProps.js';
import { usePosition } from '../hooks/usePosition.js';
import { useForgetSearch, useForgetSearches, useLogSearch, useRecentSearches } from '../hooks/useRecentSearches.js';
import { useSearch } from '../hooks/useSearch.js';

export default function SearchScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { q, tab } = route.params ?? {};
  const logSearch = useLogSearch();

  const show = (query) => navigation.setParams({ q: query, tab: undefined });

  function search(query) {
    Keyboard.dismiss();
    show(query);
    logSearch(query);
  }

  return (
    <Screen
      scroll={!q}
      title={t('search:title')}
      header={<SearchForm query={q} onSearch={search} onClear={() => show(undefined)} />}
    >
      {q ? (
        <Results query={q} chosenTab={tab} onTab={(chosen) => navigation.setParams({ tab: chosen })} />
      ) : (
        <Recents onSearch={search} />
      )}
    </Screen>
  );
}

function Recents({ onSearch }) {
  const { t } = useTranslation();
  const { data, isLoading } = useRecentSearches();
  const forget = useForgetSearch();
  const forgetAll = useForgetSearches();

  if (isLoading) return <Skeleton cards={1} />;
  if (!data?.items.length) {
    return <EmptyState icon="magnify" title={t('search:start.title')} message={t('search:start.message')} />;
  }
  return <RecentSearches searches={data.items} onSearch={onSearch} onForget={forget} onForgetAll={forgetAll} />;
}

function Results({ query, chosenTab, onTab }) {
  const { t } = useTranslation();
  const { results, tab, tabs, correctedTo, fallback } = useSearch(query, chosenTab);
  const getCardProps = usePlaceCardProps(usePosition().position);

  function formatMatchNote({ matched }) {
    if (!matched) return undefined;
    return tab === 'area' ? t('search:matched.area', { matched }) : t('search:matched.dish', { matched });
  }

  return (
    <>
      <SearchTabs value={tab} tabs={tabs} onChange={onTab} />
      <PagedList
        key={`${chosenTab} ${query}`}
        query={results}
        keyboardDismissMode="on-drag"
        header={
          (fallback && <Banner tone="warning" message={t('search:fallback')} />) ||
          (correctedTo && <Banner icon="spellcheck" message={t('search:corrected', { query, correctedTo })} />)
        }
        renderItem={({ item }) => <PlaceCard {...getCardProps(item)} note={formatMatchNote(item)} />}
        empty={<NoPlacesFound query={correctedTo ?? query} tabs={tabs} onTab={onTab} />}
      />
    </>
  );
}
