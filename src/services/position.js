import { distanceMetres } from '@kinbite/rules/geo';
import * as Location from 'expo-location';
import { createStore } from 'zustand';

const PATIENCE_MS = 5000;
// A reading wanders by about this much while the diner stands still, and lists should not reload for that.
const DRIFT_METRES = 30;

/** Held in memory alone: a diner's coordinates are never stored. */
export const positionStore = createStore(() => ({ status: 'locating', position: null }));

let deadline = null;

function settle(status, position = null) {
  clearTimeout(deadline);
  deadline = null;
  positionStore.setState({ status, position });
}

function giveUp() {
  const { position } = positionStore.getState();
  settle(position ? 'found' : 'unavailable', position);
}

function restartDeadline() {
  clearTimeout(deadline);
  deadline = setTimeout(giveUp, PATIENCE_MS);
}

async function locate({ mayPrompt }) {
  restartDeadline();
  const permission = await (mayPrompt
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (permission.status !== 'granted')
    return settle(mayPrompt || permission.status === 'denied' ? 'denied' : 'unasked');

  // The time spent reading the prompt does not count, and a position that comes late is still taken.
  restartDeadline();
  positionStore.setState(({ position }) => ({ status: position ? 'found' : 'locating' }));
  const { coords } = await Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: mayPrompt });
  const found = { lat: coords.latitude, lng: coords.longitude };
  const known = positionStore.getState().position;
  settle('found', known && distanceMetres(known, found) < DRIFT_METRES ? known : found);
}

export function askForPosition() {
  locate({ mayPrompt: true }).catch(giveUp);
}

/** Looks again if that needs no prompt, and no search is under way. */
export function refreshPosition() {
  if (!deadline) locate({ mayPrompt: false }).catch(giveUp);
}
