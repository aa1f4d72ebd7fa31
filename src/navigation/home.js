import HomeScreen from '../screens/HomeScreen.js';

export default [
  { name: 'Home', path: '', component: HomeScreen, tab: { icon: 'home-variant', labelKey: 'common:tabs.home' } },
];
