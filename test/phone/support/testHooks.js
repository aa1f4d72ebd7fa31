import { cleanupAsync, configure, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { setConnected, setLocale, setLocationPermission, WINDOW } from './device.js';
import { pendingRequests } from './network.js';

configure({ asyncUtilTimeout: 60_000 });
Dimensions.set({ window: WINDOW, screen: WINDOW });

// @react-navigation/stack causes this warning when it is imported.
const KNOWN_WARNING = /^InteractionManager has been deprecated/;
const consoleSpies = ['error', 'warn'].map((method) => jest.spyOn(console, method).mockImplementation(() => {}));

const getConsoleMessages = () =>
  consoleSpies.flatMap((spy) => spy.mock.calls).filter(([message]) => !KNOWN_WARNING.test(message));

/** A browser renders such a string, and a phone does not. */
const findStringsOutsideText = () =>
  screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && type !== 'Text')
    .flatMap((view) => view.children)
    .filter((child) => typeof child === 'string');

beforeEach(() => {
  // Responses of the real server arrive at any time, so updates cannot all be inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  setConnected(true);
  setLocale('en');
  setLocationPermission('granted');
});

afterEach(async () => {
  const strayStrings = screen.isDetached ? [] : findStringsOutsideText();
  await cleanupAsync();
  await Promise.all(pendingRequests);
  expect(getConsoleMessages()).toEqual([]);
  expect(strayStrings).toEqual([]);
});
