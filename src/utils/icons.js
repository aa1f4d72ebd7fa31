export const CATEGORY_ICONS = {
  korean: 'bowl-mix',
  japanese: 'rice',
  chinese: 'food-takeout-box',
  asian: 'noodles',
  grill: 'grill',
  chicken: 'food-drumstick',
  seafood: 'fish',
  western: 'pasta',
  pizza: 'pizza',
  burgers: 'hamburger',
  snacks: 'french-fries',
  veggie: 'leaf',
  cafe: 'coffee',
  bakery: 'food-croissant',
  dessert: 'ice-cream',
  bar: 'glass-mug-variant',
  other: 'silverware-fork-knife',
};

export const AXIS_ICONS = { sweetSalty: 'candy-outline', spicySalty: 'chili-mild', moist: 'water-outline' };
