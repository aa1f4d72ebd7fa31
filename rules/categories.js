/** The categories that a diner can state a taste for. */
export const CUISINES = [
  'korean',
  'japanese',
  'chinese',
  'asian',
  'grill',
  'chicken',
  'seafood',
  'western',
  'pizza',
  'burgers',
  'snacks',
  'veggie',
  'cafe',
  'bakery',
  'dessert',
  'bar',
];

/** For a place whose source does not say what it serves. */
export const OTHER_CATEGORY = 'other';

export const CATEGORIES = [...CUISINES, OTHER_CATEGORY];

export function byCategory(valueOf) {
  return Object.fromEntries(CATEGORIES.map((category) => [category, valueOf(category)]));
}
