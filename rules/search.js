import { typedText } from './text.js';

export const SEARCH_TABS = ['name', 'menu', 'area'];
export const QUERY_LENGTH = { min: 1, max: 100 };

export const querySchema = typedText(QUERY_LENGTH);
