// Mocks of the native modules that jest-expo omits, or whose default mock returns nothing.
import { NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import appJson from '../../../src/app.json';

const createEventEmitterMock = () => ({ addListener: jest.fn(), removeListeners: jest.fn() });

// Node has these built-ins and Hermes does not.
delete Array.prototype.toSorted;
for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']) {
  delete Intl[name];
}

const keychain = new Map();
Object.assign(globalThis.expo.modules, {
  ExponentConstants: { executionEnvironment: 'bare', manifest: appJson.expo },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => keychain.set(key, value),
  },
});

jest.unmock('react-native/Libraries/AppState/AppState');
const REACT_NATIVE_MODULES = {
  AppState: {
    ...createEventEmitterMock(),
    getConstants: () => ({ initialAppState: 'active' }),
    getCurrentAppState() {},
  },
  RNCNetInfo: { ...createEventEmitterMock(), configure() {}, getCurrentState: jest.fn() },
  RNCDatePicker: { open: jest.fn() },
  RNCTimePicker: { open: jest.fn() },
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  MLRNCameraModule: {},
  MLRNGeoJSONSourceModule: {},
  MLRNImagesModule: {},
  MLRNLocationModule: {},
  MLRNLogModule: { onLog: () => ({ remove() {} }) },
  MLRNMapViewModule: {},
  MLRNNetworkModule: {},
  MLRNOfflineModule: {},
  MLRNStaticMapModule: {},
  MLRNTransformRequestModule: {},
  MLRNVectorSourceModule: {},
  RNCSafeAreaContext: {
    getConstants: () => ({
      initialWindowMetrics: {
        frame: { x: 0, y: 0, width: 390, height: 844 },
        insets: { top: 47, right: 0, bottom: 34, left: 0 },
      },
    }),
  },
};
// jest-expo defines some of these names as getters, which cannot be assigned.
for (const [name, value] of Object.entries(REACT_NATIVE_MODULES)) Object.defineProperty(NativeModules, name, { value });

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// FlashList 2.0.2's own jestSetup.js mocks this module too, but also replaces FlashList with an undefined export.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 200 }),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: () => [{ timeZone: 'Asia/Seoul' }] }));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-asset', () => {
  const expoAsset = jest.requireActual('expo-asset');
  // On a phone this extracts the bundled asset into the cache directory.
  expoAsset.Asset.prototype.downloadAsync = async function downloadAsync() {
    const { File, Paths } = require('expo-file-system');
    const file = new File(Paths.cache, 'asset');
    file.create({ overwrite: true });
    return Object.assign(this, { localUri: file.uri, downloaded: true });
  };
  return expoAsset;
});
