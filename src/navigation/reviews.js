import ComparePostsScreen from '../screens/ComparePostsScreen.js';
import RestaurantScreen from '../screens/RestaurantScreen.js';
import ReviewFormScreen from '../screens/ReviewFormScreen.js';
import { withContributorGuard } from '../screens/withContributorGuard.js';

const GuardedReviewForm = withContributorGuard(ReviewFormScreen);

export default [
  { name: 'Restaurant', path: 'restaurants/:id', component: RestaurantScreen },
  { name: 'ComparePosts', path: 'restaurants/:id/compare', component: ComparePostsScreen },
  { name: 'QuickReview', path: 'restaurants/:restaurantId/quick-review', component: GuardedReviewForm },
  { name: 'DetailedReview', path: 'restaurants/:restaurantId/detailed-review', component: GuardedReviewForm },
];
