import { isGarbled } from './garbled.js';

const MAX_TEXT_LENGTH = 300;
const NULL_MARKER = /^([-–—]?|null|none|nan|#?n\/?a|\\N|없음)$/i;
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;

// An "area" column can hold a floor size or OpenStreetMap's area=yes, and a "menu" column a URL.
const IGNORED_VALUES = { area: /^(yes|no|[\d.,]+)$/, menu: /^https?:/ };

function hasValue(text, field) {
  // "Nan" and "None" are valid restaurant names.
  if (field === 'name') return text !== '';
  return !NULL_MARKER.test(text) && !IGNORED_VALUES[field]?.test(text);
}

const normalizeText = (cell) => cell.replaceAll('\u200b', '').replace(IRREGULAR_WHITESPACE, ' ').trim().normalize();

/**
 * Returns a function from a row's cells to `{fields, problem}`. Each field lists its columns' texts in priority order.
 * A garbled or overlong text is omitted, and `problem` is then `{reason, value}`.
 */
export function createFieldParser(columns) {
  const mappings = Object.entries(columns).flatMap(([field, indexes]) => indexes.map((index) => ({ field, index })));
  const emptyFields = Object.fromEntries(Object.keys(columns).map((field) => [field, []]));

  return (cells) => {
    const fields = { ...emptyFields };
    let problem;
    for (const { field, index } of mappings) {
      if (!cells[index]) continue;
      const isMenu = field === 'menu';
      const text = normalizeText(isMenu ? cells[index].replaceAll('\n', ';') : cells[index]);
      if (isGarbled(text)) problem = { reason: 'garbled', value: text };
      else if (text.length > MAX_TEXT_LENGTH && !isMenu) problem ??= { reason: 'tooLong', value: text };
      else if (hasValue(text, field)) fields[field] = [...fields[field], text];
    }
    return { fields, problem };
  };
}
