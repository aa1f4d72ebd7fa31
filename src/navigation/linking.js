import { createURL } from 'expo-linking';
import { STACK_SCREENS, TABS } from './screens.js';

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export const linking = {
  prefixes: [createURL('/')],
  config: {
    // Puts the tabs under any screen opened by its link, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(STACK_SCREENS) },
  },
};
