import { DISHES, dishesIn } from '@kinbite/rules/dishes';
import { AXES } from '@kinbite/rules/match';

const SHARED_MEALS = ['korean', 'chinese', 'grill', 'bar'];
const PLAIN_DISH = { names: { en: ['daily special'] }, hints: {} };
const SIGNATURE_DISHES = 4;

function dishOf(chance, { category, menuKeywords }) {
  const usual = DISHES.filter((dish) => dish.category === category).slice(0, SIGNATURE_DISHES);
  const dishes = [...dishesIn(menuKeywords.join(', ')), ...chance.draw(usual, SIGNATURE_DISHES)];
  // Drinks have no hints.
  return dishes.find(({ hints }) => hints.moist) ?? PLAIN_DISH;
}

/** Makes up how each real place cooks, so that its reviews agree with one another. */
export function inventKitchens(chance, places) {
  return places.map((place) => {
    const dish = dishOf(chance, place);
    const rivals = places.filter(({ category }) => category === place.category).length;
    return {
      ...place,
      dish: dish.names.en[0],
      taste: Object.fromEntries(AXES.map((axis) => [axis, (dish.hints[axis] ?? 3) + 0.7 * chance.noise()])),
      quality: 0.4 * chance.noise(),
      fame: Math.exp(0.9 * chance.noise()) / Math.sqrt(rivals),
      isShared: chance.happens(SHARED_MEALS.includes(place.category) ? 0.85 : 0.1),
    };
  });
}
