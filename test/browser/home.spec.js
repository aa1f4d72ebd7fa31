import { button, field, heading, radio, textsInOrder } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

// An area inside the city's bounds with no bundled places within 3 km.
const ISLET = { area: 'Islet', lat: -34.955, lng: -56 };

const getSwitch = (page, name) => page.getByRole('switch', { name });
const getRatePrompt = (page) => page.getByRole('button', { name: 'Rate places you know' });

async function expectPlaceCards(page, expectedTexts) {
  const getCardTexts = () => textsInOrder(page.getByTestId('place-card'));
  await expect.poll(getCardTexts).toEqual(expectedTexts.map((text) => expect.stringContaining(text)));
}

const openLocationFilter = (page) => page.getByRole('button', { name: /^Where: / }).click();

test('Near me lists the places within range, with their distances', async ({ kinbite, openApp }) => {
  await kinbite.addPlaces([{ ...ISLET, name: 'Close By', lat: ISLET.lat + 0.0027 }]);
  const geolocation = { latitude: ISLET.lat, longitude: ISLET.lng };
  const page = await openApp('/', { as: await kinbite.newDiner(), permissions: ['geolocation'], geolocation });

  await openLocationFilter(page);
  await radio(page, 'Near me').click();

  await expectPlaceCards(page, ['Islet · 300 m']);
});

test('Near me without permission shows a banner and the whole city', async ({ kinbite, openApp }) => {
  const page = await openApp('/', { as: await kinbite.newDiner(), permissions: [] });

  await openLocationFilter(page);
  await radio(page, 'Near me').click();

  await expect(page.getByRole('alert')).toContainText('Location is off. Showing the whole city.');
  await expect(page.getByTestId('place-card').first()).toBeVisible();
});

test('the filters of Home combine', async ({ kinbite, openApp }) => {
  const [, groupPlace, dislikedPlace] = await kinbite.addPlaces([
    { ...ISLET, name: 'Untried' },
    { ...ISLET, name: 'Platters', category: 'grill' },
    { ...ISLET, name: 'Disliked', category: 'pizza' },
  ]);
  const diner = await kinbite.newDiner();
  await diner.review(groupPlace, { company: 'together' });
  await diner.review(dislikedPlace, { revisit: false, tasteScore: 2 });
  const page = await openApp('/', { as: diner });

  await openLocationFilter(page);
  await field(page, 'Or find an area').fill('isle');
  await radio(page, 'Islet').click();
  await expectPlaceCards(page, ['Untried', 'Platters']);

  await button(page, 'Filters').click();
  await getSwitch(page, 'Hide places I would not return to').click();
  await expectPlaceCards(page, ['Untried', 'Platters', 'Disliked']);

  await radio(page, 'Better with company').click();
  await expectPlaceCards(page, ['Platters']);

  await getSwitch(page, 'Not been yet').click();
  await button(page, 'Done').click();
  await expect(button(page, 'Clear the filters')).toBeVisible();

  await button(page, 'Remove filter: Better with company').click();
  await expectPlaceCards(page, ['Untried']);
});

test('a card on Home saves its place', async ({ kinbite, openApp }) => {
  const [place] = await kinbite.addPlaces([ISLET]);
  const diner = await kinbite.newDiner();
  const page = await openApp('/?area=Islet&notBeen=true', { as: diner });

  await page.getByRole('checkbox', { name: place.name }).click();

  await expect.poll(async () => (await diner.get('/me/saved')).items.map(({ id }) => id)).toEqual([place.id]);
});

test('rating a known place fills "Diners like you loved"', async ({ kinbite, openApp }) => {
  const [knownPlace, newPlace] = await kinbite.addPlaces([
    { name: 'Old Favourite' },
    { name: 'Corner Café', category: 'cafe' },
  ]);
  const neighbour = await kinbite.newDiner();
  await neighbour.review(knownPlace);
  await neighbour.review(newPlace);
  const page = await openApp('/', { as: await kinbite.newDiner() });
  const carousel = page.getByRole('region', { name: 'Diners like you loved' });

  await getRatePrompt(page).click();
  await field(page, 'Restaurant, dish or area').fill('old favourite');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('place-to-rate')).toHaveCount(1);
  await page.getByTestId('place-to-rate').click();
  await radio(page, 'Yes').click();
  await radio(page, '5 stars').click();
  await button(page, 'Post review').click();
  await button(page, 'Done').click();

  await expect(carousel).toContainText(/Corner Café.*42% match.*Liked by diners who liked Old Favourite/);
  await button(carousel, 'See all').click();
  await expect(page.getByText('New to you, from every category')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Corner Café/ })).toBeVisible();
});

test('"Rate places you know" stays dismissed after a restart', async ({ kinbite, openApp }) => {
  const page = await openApp('/', { as: await kinbite.newDiner() });

  await button(page, 'Dismiss').click();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('ratePromptDismissed');
  await page.reload();

  await expect(heading(page, 'For you')).toBeVisible();
  await expect(page.getByTestId('place-card').first()).toBeVisible();
  await expect(getRatePrompt(page)).toBeHidden();
});

test('"Why this match" shows the axes, the parts of the match and the review count', async ({ kinbite, openApp }) => {
  const [place] = await kinbite.addPlaces([{ category: 'cafe' }]);
  const author = await kinbite.newDiner();
  await author.reviewInDetail(place, { axes: { sweetSalty: 5, spicySalty: 3, moist: 3 } });

  const page = await openApp(`/restaurants/${place.id}`, { as: await kinbite.newDiner() });

  const explanation = page.getByTestId('why-this-match');
  await expect(explanation.getByRole('img', { name: 'You 3, this place 5.0' })).toBeVisible();
  await expect(explanation).toContainText(/Taste\+50%From 1 detailed review by 1 diner.*\+12%/);
});
