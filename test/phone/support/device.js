// Simulates what the operating system sends to the app.
import { act, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import * as Location from 'expo-location';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

const emitEvent = (name, payload) => act(() => DeviceEventEmitter.emit(name, payload));

export const findNativeViews = (type) => screen.UNSAFE_root.findAll((node) => node.type === type);

export const setAppState = (state) => emitEvent('appStateDidChange', { app_state: state });

export const setLocale = (languageCode) => getLocales.mockReturnValue([{ languageCode }]);

/** With `silent`, the app gets no event and has to query the state, as on iOS while it is in the background. */
export function setConnected(isConnected, { silent = false } = {}) {
  const state = { type: isConnected ? 'wifi' : 'none', isConnected, isInternetReachable: isConnected };
  NativeModules.RNCNetInfo.getCurrentState.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 0, state)),
  );
  if (!silent) emitEvent('netInfo.networkStatusDidChange', state);
}

/** A phone with the permission is at the city centre. */
export function setLocationPermission(status) {
  const { lat, lng } = globalThis.backend.city.centre;
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: lat, longitude: lng } });
}

/** Android delivers the back button to the topmost Modal if there is one, and otherwise to BackHandler. */
export function pressBackButton() {
  const modal = findNativeViews('Modal').at(-1);
  if (modal) act(() => modal.props.onRequestClose());
  else emitEvent('hardwareBackPress');
}

export function setKeyboardHeight(height) {
  const eventName = `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${height > 0 ? 'Show' : 'Hide'}`;
  emitEvent(eventName, {
    endCoordinates: { screenX: 0, screenY: WINDOW.height - height, width: WINDOW.width, height },
  });
}

/** Jest has no layout engine. This sends a layout to the outermost native view in `element` that listens for one. */
export async function sendLayout(element, height) {
  const [view] = element.findAll((node) => typeof node.type === 'string' && node.props.onLayout);
  const layout = { x: 0, y: 0, width: WINDOW.width, height };
  await act(async () => view.props.onLayout({ nativeEvent: { layout }, persist() {} }));
}
