import SavedPlacesScreen from '../screens/SavedPlacesScreen.js';
import SearchScreen from '../screens/SearchScreen.js';

export default [
  { name: 'Search', path: 'search', component: SearchScreen },
  { name: 'SavedPlaces', path: 'saved', component: SavedPlacesScreen },
];
