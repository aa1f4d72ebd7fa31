import SuggestPlaceScreen from '../screens/SuggestPlaceScreen.js';

export default [{ name: 'SuggestPlace', path: 'suggest', component: SuggestPlaceScreen }];
