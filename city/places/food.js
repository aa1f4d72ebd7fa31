import { OTHER_CATEGORY } from '@kinbite/rules/categories';
import { cuisinesIn, dishesIn } from '@kinbite/rules/dishes';
import { menuItems, menuKeywordsOf } from '@kinbite/rules/menu';

const dishCategories = (text) => dishesIn(text).map((dish) => dish.category);

// A file has few labels, and repeats them in every row.
const knownLabels = new Map();

function categoriesOfLabel(label) {
  if (!knownLabels.has(label)) {
    const categories = label.split(/[;,]/).flatMap((part) => [...cuisinesIn(part), ...dishCategories(part)]);
    knownLabels.set(label, categories);
  }
  return knownLabels.get(label);
}

/**
 * A stated cuisine counts most. The name comes before the trade, since a licence says 한식 for a barbecue house and
 * a fish market alike. Where one clue offers several categories, a weaker one settles it.
 */
function categoryOf({ category, name, trade, sector }, items) {
  const [best = [], ...weaker] = [
    category.flatMap(categoriesOfLabel),
    name.flatMap((text) => [...dishCategories(text), ...cuisinesIn(text)]),
    [...trade, ...sector].flatMap(categoriesOfLabel),
    items.flatMap(dishCategories),
  ].filter((categories) => categories.length > 0);
  return best.find((candidate) => weaker.flat().includes(candidate)) ?? best[0] ?? OTHER_CATEGORY;
}

/** What a place serves, as far as its row tells. */
export function foodOf(fields) {
  const items = fields.menu.flatMap(menuItems);
  // A trade such as 김밥/만두/분식 lists what a shop might sell, not what it does.
  const trades = [...fields.trade, ...fields.sector].filter((trade) => !trade.includes('/'));
  return {
    category: categoryOf(fields, items),
    menuKeywords: menuKeywordsOf(items, [...fields.name, ...fields.category, ...trades]),
  };
}
