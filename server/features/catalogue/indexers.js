import { indexForRanking } from '../ranking/indexPlaces.js';
import { indexForSearch } from '../search/indexer.js';

/**
 * Each is called as `index(tx, places)` with every batch of new or changed places, in the transaction that stores them.
 * A place is `{ id, name, category, menuKeywords, area, lat, lng }`.
 */
export const INDEXERS = [indexForRanking, indexForSearch];
