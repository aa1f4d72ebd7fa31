import SuggestPlaceScreen from '../screens/SuggestPlaceScreen.js';
import { withContributorGuard } from '../screens/withContributorGuard.js';

export default [{ name: 'SuggestPlace', path: 'suggest', component: withContributorGuard(SuggestPlaceScreen) }];
