import EditTasteScreen from '../screens/EditTasteScreen.js';
import PediaScreen from '../screens/PediaScreen.js';
import TasteProfileScreen from '../screens/TasteProfileScreen.js';

export default [
  {
    name: 'Pedia',
    path: 'pedia',
    component: PediaScreen,
    tab: { icon: 'book-open-variant', labelKey: 'common:tabs.pedia' },
  },
  { name: 'TasteProfile', path: 'taste', component: TasteProfileScreen },
  { name: 'EditTaste', path: 'taste/edit', component: EditTasteScreen },
];
