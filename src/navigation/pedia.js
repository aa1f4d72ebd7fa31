import PediaScreen from '../screens/PediaScreen.js';

export default [
  {
    name: 'Pedia',
    path: 'pedia',
    component: PediaScreen,
    tab: { icon: 'book-open-variant', labelKey: 'common:tabs.pedia' },
  },
];
