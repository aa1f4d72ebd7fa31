import SuggestPlaceScreen from '../screens/SuggestPlaceScreen.js';
import { withDeletionGuard } from '../screens/withDeletionGuard.js';

export default [{ name: 'SuggestPlace', path: 'suggest', component: withDeletionGuard(SuggestPlaceScreen) }];
