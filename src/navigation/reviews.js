import QuickReviewScreen from '../screens/QuickReviewScreen.js';
import RestaurantScreen from '../screens/RestaurantScreen.js';

export default [
  { name: 'Restaurant', path: 'restaurants/:id', component: RestaurantScreen },
  { name: 'QuickReview', path: 'restaurants/:restaurantId/quick-review', component: QuickReviewScreen },
];
