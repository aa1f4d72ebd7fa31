import account from './account.js';
import home from './home.js';
import map from './map.js';
import mates from './mates.js';
import pedia from './pedia.js';
import reviews from './reviews.js';
import search from './search.js';
import suggestions from './suggestions.js';
import trust from './trust.js';

/**
 * Every screen, as `{ name, path, component, options?, access?, tab? }`. It needs a session unless its `access` is
 * `'signedOut'` or `'anyone'`. One with `tab: { icon, labelKey }` is on the bottom bar, in this order.
 */
const SCREENS = [home, map, mates, pedia, account, search, reviews, trust, suggestions].flat();

export const TABS = SCREENS.filter((screen) => screen.tab);
export const STACK_SCREENS = SCREENS.filter((screen) => !screen.tab);
