import { mentionsIn } from './dishes.js';

const MOST_KEYWORDS = 20;
const LONGEST_ITEM = 40;
const PRICE = /[₩$€£]\s*\d[\d,.]*\d|\d[\d,.]*\s*원|\d{1,3}(,\d{3})+/g;

/** Splits a menu as people write it ("물냉면 9,000원, 수육 (2인)") into its dishes. */
export const menuItems = (menu) =>
  menu
    .replace(PRICE, ',')
    .replace(/\([^()]*\)/g, '')
    .split(/[,;|/·\n]/)
    .map((item) => item.replace(/^[\s:~*-]+|[\s:~*-]+$|\s등$/g, ''))
    .filter((item) => /\p{L}/u.test(item) && item.length <= LONGEST_ITEM);

/** A place's own menu items, then the further dishes that its name and other `clues` mention. */
export function menuKeywordsOf(items, clues) {
  const known = new Set(items.flatMap(mentionsIn).map(({ dish }) => dish));
  const keywords = new Set(items);
  for (const { dish, name } of clues.flatMap(mentionsIn)) {
    if (!known.has(dish)) keywords.add(name);
    known.add(dish);
  }
  return [...keywords].slice(0, MOST_KEYWORDS);
}
