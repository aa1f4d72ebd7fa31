import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { setItemAsync } from 'expo-secure-store';
import { AppRegistry, Linking, Platform } from 'react-native';
import StreetMap from '../../../src/components/map/StreetMap.js';
import { findNativeViews, sendLayout } from './device.js';

const MAP_HEIGHT = 500;

let App;

function loadProductionEntry() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation(() => {});
  require('../../../src/index.js');
  const [, getComponent] = registerComponent.mock.lastCall;
  return getComponent();
}

/** Stores the session of `diner` as an earlier launch would have. Call it before the file's first `launchApp`. */
export function storeSession({ id: userId, session: { accessToken, refreshToken } }) {
  return setItemAsync('kinbite.session', JSON.stringify({ state: { userId, accessToken, refreshToken }, version: 0 }));
}

/** Mounts the component that src/index.js registers, as opened by `url`. The entry is evaluated once per test file. */
export function launchApp(url = null) {
  App ??= loadProductionEntry();
  Linking.getInitialURL.mockResolvedValue(url);
  render(<App />);
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function waitForNativeView(type) {
  return waitFor(() => {
    const [view] = findNativeViews(type);
    expect(view).toBeDefined();
    return view;
  });
}

/** Gives the screen's map a size, and returns its native view. */
export async function layOutMap() {
  const streetMap = await waitFor(() => screen.UNSAFE_getByType(StreetMap));
  await sendLayout(streetMap, MAP_HEIGHT);
  // MapLibre creates the native view after the first layout of its container.
  await sendLayout(await waitFor(() => screen.UNSAFE_getByProps({ androidView: 'texture' })), MAP_HEIGHT);
  return waitForNativeView(Platform.select({ ios: 'MLRNMapView', android: 'MLRNAndroidTextureMapView' }));
}

/** Opens the Map tab on the diner's saved places, and taps the pin of `place`. */
export async function openPinCard(place) {
  launchApp('kinbite://map?show=saved');
  await screen.findByText('1 place');
  const map = await layOutMap();
  act(() => map.props.onPress({ nativeEvent: { lngLat: [place.lng, place.lat] } }));
}
