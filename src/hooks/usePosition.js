import { isWithin } from '@kinbite/rules/geo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { askForPosition, positionStore, refreshPosition } from '../services/position.js';
import { useCity } from './useCity.js';

/**
 * Where the diner is. It never prompts by itself: `ask()` does, and looks again.
 * `position` is `{ lat, lng }` when `status` is `found`. Otherwise it is null, and `status` says why:
 * `locating`, `unasked`, `denied`, `unavailable` (nothing came in 5 seconds) or `outside` the city.
 */
export function usePosition() {
  const { position, status } = useStore(positionStore);
  const bounds = useCity().data?.bounds;

  useEffect(() => {
    refreshPosition();
    // While away, the diner may have moved, or changed the permission in the phone's settings.
    const returns = AppState.addEventListener('change', (state) => state === 'active' && refreshPosition());
    return () => returns.remove();
  }, []);

  const isOutside = position && bounds && !isWithin(bounds, position);
  return { position: isOutside ? null : position, status: isOutside ? 'outside' : status, ask: askForPosition };
}
