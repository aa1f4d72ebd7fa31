import HomeScreen from '../screens/HomeScreen.js';
import LikeYouScreen from '../screens/LikeYouScreen.js';
import RatePlacesScreen from '../screens/RatePlacesScreen.js';

const parseBoolean = (text) => text === 'true';
const homePath = { path: '', parse: { nearMe: parseBoolean, notBeen: parseBoolean, hideWouldNotReturn: parseBoolean } };

export default [
  { name: 'Home', path: homePath, component: HomeScreen, tab: { icon: 'home-variant', labelKey: 'common:tabs.home' } },
  { name: 'LikeYou', path: 'like-you', component: LikeYouScreen },
  { name: 'RatePlaces', path: 'rate', component: RatePlacesScreen },
];
