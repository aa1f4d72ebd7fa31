import { isGarbled } from './garbled.js';

const LONGEST_TEXT = 300;
const NO_VALUE = /^([-–—]?|null|none|nan|#?n\/?a|\\N|없음)$/i;
const UNEVEN_SPACE = /\s{2,}|[^\S ]/g;

// A restaurant may well be called Nan.
const isValue = (text, field) => (field === 'name' ? text !== '' : !NO_VALUE.test(text));

const tidy = (cell) => cell.replaceAll('\u200b', '').replace(UNEVEN_SPACE, ' ').trim().normalize();

/**
 * Makes a function from a row's cells to `{fields, fault}`. Each field lists its columns' texts, the best first.
 * A text that is unfit to store is left out, and named by `fault`.
 */
export function fieldReader(columns) {
  const present = Object.entries(columns).flatMap(([field, indexes]) => indexes.map((index) => ({ field, index })));
  const blank = Object.fromEntries(Object.keys(columns).map((field) => [field, []]));

  return (cells) => {
    const fields = { ...blank };
    let fault;
    for (const { field, index } of present) {
      if (!cells[index]) continue;
      const isMenu = field === 'menu';
      const text = tidy(isMenu ? cells[index].replaceAll('\n', ';') : cells[index]);
      if (isGarbled(text)) fault = 'garbled';
      else if (text.length > LONGEST_TEXT && !isMenu) fault ??= 'tooLong';
      else if (isValue(text, field)) fields[field] = [...fields[field], text];
    }
    return { fields, fault };
  };
}
