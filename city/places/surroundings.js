import { around } from 'geokdbush';
import KDBush from 'kdbush';

const NEIGHBOURHOODS = ['suburb', 'quarter', 'neighbourhood', 'town', 'village'];
const NEIGHBOURHOOD_REACH_KM = 3;
const ADDRESS_REACH_KM = 0.03;

function nearestAmong(things, reachKm) {
  const index = new KDBush(things.length);
  for (const { point } of things) index.add(point[0], point[1]);
  index.finish();
  return ({ lat, lng }) => things[around(index, lng, lat, 1, reachKm)[0]]?.tags;
}

/** What an OpenStreetMap file tells of a position: the nearest neighbourhood, and the address next to it. */
export function surroundingsOf(things) {
  const withTags = (test) => things.filter(({ tags, point }) => point && test(tags));
  const neighbourhoodAt = nearestAmong(
    withTags((tags) => tags.name && NEIGHBOURHOODS.includes(tags.place)),
    NEIGHBOURHOOD_REACH_KM,
  );
  const doorAt = nearestAmong(
    withTags((tags) => tags['addr:street'] && tags['addr:housenumber']),
    ADDRESS_REACH_KM,
  );

  return (position) => {
    const door = doorAt(position);
    return {
      area: neighbourhoodAt(position)?.name,
      street: door?.['addr:street'],
      houseNumber: door?.['addr:housenumber'],
    };
  };
}
