import { distanceMetres } from '@kinbite/rules/geo';
import { useToggleSave } from './useToggleSave.js';

/** Returns `getCardProps(place)`: the props of a PlaceCard with a bookmark and, if `position` is set, a distance. */
export function usePlaceCardProps(position) {
  const onToggleSave = useToggleSave();
  return (place) => ({ place, onToggleSave, distance: position && distanceMetres(position, place) });
}
