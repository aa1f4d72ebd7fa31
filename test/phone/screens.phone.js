import { screen } from '@testing-library/react-native';
import { STACK_SCREENS, TABS } from '../../src/navigation/screens.js';
import { launchApp, storeSession } from './support/app.js';

const { backend } = globalThis;
let scenario;

/** Maps each signed-in screen to a function of the scenario that returns `[link path, expected text]`. */
const SCREEN_CASES = {
  Home: () => ['', /^\d+% match$/],
  Map: () => ['map?show=saved', '1 place'],
  Mates: ({ table }) => ['mates?view=mine', table.note],
  Pedia: () => ['pedia', 'Crisp to the last bite'],
  Me: ({ diner }) => ['me', diner.nickname],
  LikeYou: ({ place }) => ['like-you', place.name],
  RatePlaces: ({ place }) => ['rate?q=halmae', place.name],
  PlaceMap: ({ place }) => [`restaurants/${place.id}/map`, place.name],
  NewTable: ({ place }) => [`tables/new?restaurantId=${place.id}`, place.name],
  Table: ({ table, mate }) => [`tables/${table.id}`, mate.nickname],
  Chat: ({ table }) => [`tables/${table.id}/chat`, 'See you at the door'],
  Diner: ({ mate }) => [`diners/${mate.id}`, `Block ${mate.nickname}`],
  TasteProfile: () => ['taste', '0.75'],
  EditTaste: ({ diner }) => ['taste/edit', `${diner.nickname.length}/16`],
  Onboarding: () => ['onboarding', 'Spicy and salty'],
  Search: ({ place }) => ['search?q=halmae', place.name],
  SavedPlaces: ({ place }) => ['saved', place.name],
  Restaurant: ({ place, review }) => [`restaurants/${place.id}?tab=detailed`, review.body],
  ComparePosts: ({ place, review }) => [`restaurants/${place.id}/compare`, review.body],
  QuickReview: ({ place }) => [`restaurants/${place.id}/quick-review`, 'Would you go again?'],
  DetailedReview: ({ place }) => [`restaurants/${place.id}/detailed-review`, 'At least 20 characters'],
  Settings: ({ diner }) => ['settings', diner.email],
  BlockedDiners: ({ blockedDiner }) => ['settings/blocked', blockedDiner.nickname],
  About: () => ['about', `Places and map: ${backend.city.credit}`],
  Report: ({ review }) => [`report/review/${review.id}`, 'Report this review'],
  Moderation: () => ['moderation', /Posts advertisements/],
  SuggestPlace: ({ place }) => [`suggest?restaurantId=${place.id}`, place.name],
};

beforeAll(async () => {
  scenario = { ...(await backend.createScenario()), blockedDiner: await backend.createAccount() };
  const { diner, mate, table, blockedDiner } = scenario;

  const sharedFavourite = await backend.addPlace({ name: 'Jeon House' });
  const quickReview = { restaurantId: sharedFavourite.id, kind: 'quick', revisit: true, tasteScore: 5 };
  await mate.post('/reviews', quickReview);
  await diner.post('/reviews', { ...quickReview, line: 'Crisp to the last bite' });
  await diner.post('/reports', { targetType: 'user', targetId: blockedDiner.id, reason: 'Posts advertisements' });
  await diner.put(`/me/blocks/${blockedDiner.id}`);
  await backend.sendChatMessage(mate, table, 'See you at the door');
  await storeSession(diner);
});

test('every screen has a case here, except SignIn, which signIn.phone.js renders', () => {
  const screenNames = [...TABS, ...STACK_SCREENS].map(({ name }) => name);
  expect([...Object.keys(SCREEN_CASES), 'SignIn'].sort()).toEqual(screenNames.sort());
});

test.each(Object.keys(SCREEN_CASES))('%s renders its content', async (screenName) => {
  const [path, expectedText] = SCREEN_CASES[screenName](scenario);
  launchApp(`kinbite://${path}`);
  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});
