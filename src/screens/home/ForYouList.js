import { useTranslation } from 'react-i18next';
import CategoryChips from '../../components/CategoryChips.js';
import ForYouHeading from '../../components/home/ForYouHeading.js';
import LikeYouCarousel from '../../components/home/LikeYouCarousel.js';
import RatePrompt from '../../components/home/RatePrompt.js';
import PositionBanner from '../../components/map/PositionBanner.js';
import PagedList from '../../components/PagedList.js';
import PlaceCard from '../../components/PlaceCard.js';
import { usePlaceCardProps } from '../../hooks/usePlaceCardProps.js';
import { usePosition } from '../../hooks/usePosition.js';
import { useRatePrompt } from '../../hooks/useRatePrompt.js';
import { useRecommendations } from '../../hooks/useRecommendations.js';
import { useParts } from '../../utils/parts.js';

const clearFilters = (filters) => Object.fromEntries(Object.keys(filters).map((name) => [name, undefined]));

export default function ForYouList({ cityName, favourites, filters, onFilter }) {
  const { t } = useTranslation();
  const { AdSlot } = useParts();
  const location = usePosition();
  const { places, rows } = useRecommendations(filters, location);
  const getCardProps = usePlaceCardProps(location.position);
  const ratePrompt = useRatePrompt();

  function renderRow({ item }) {
    if (item.rowType === 'ad') return <AdSlot placement="home" />;
    if (item.rowType === 'carousel') return <LikeYouCarousel places={item.places} getCardProps={getCardProps} />;
    return <PlaceCard {...getCardProps(item)} />;
  }

  return (
    <PagedList
      key={filters.nearMe ?? filters.area}
      query={places}
      items={rows}
      header={
        <>
          {filters.nearMe && (
            <PositionBanner
              status={location.status === 'unasked' ? 'unavailable' : location.status}
              cityName={cityName}
              showing={t('home:where.showingAll')}
              onRetry={location.ask}
            />
          )}
          <CategoryChips
            value={filters.category}
            onChange={(category) => onFilter({ category })}
            favourites={favourites}
          />
          {ratePrompt.isVisible && <RatePrompt onDismiss={ratePrompt.dismiss} />}
          <ForYouHeading filters={filters} onFilter={onFilter} />
        </>
      }
      renderItem={renderRow}
      empty={{
        title: t('home:empty.title'),
        action: Object.values(filters).some(Boolean) && {
          label: t('home:empty.action'),
          onPress: () => onFilter(clearFilters(filters)),
        },
      }}
    />
  );
}
