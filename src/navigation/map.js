import { lazy } from 'react';
import PlaceMapScreen from '../screens/PlaceMapScreen.js';

const MapScreen = lazy(() => import('../screens/MapScreen.js'));

export default [
  { name: 'Map', path: 'map', component: MapScreen, tab: { icon: 'map-marker-radius', labelKey: 'common:tabs.map' } },
  { name: 'PlaceMap', path: 'restaurants/:id/map', component: PlaceMapScreen },
];
