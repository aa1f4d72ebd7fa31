const LEFT_OUT = {
  closed: 'closed',
  otherTrade: 'not a place to eat',
  duplicate: 'duplicate',
};

const BAD_ROWS = {
  noName: 'no name',
  noPosition: 'no position',
  invalidPosition: 'position is not a number',
  outside: 'outside the city',
  swapped: 'latitude and longitude swapped',
  projected: 'position not in degrees',
  garbled: 'garbled text',
  tooLong: 'text too long',
  tooManyCells: 'more cells than the header has',
};

const MAX_QUOTED_LENGTH = 40;

/** Quotes a value from the file for a message, with its control characters escaped. */
export const quoteValue = (value) => JSON.stringify(String(value).slice(0, MAX_QUOTED_LENGTH));

export const figure = (count) => count.toLocaleString('en');

const line = (count, words) => `${figure(count).padStart(11)}  ${words}`;

function badRowsLine(words, { count, rows }) {
  const more = count > rows.length ? ', …' : '';
  return line(count, `${words}: ${count === 1 ? 'row' : 'rows'} ${rows.join(', ')}${more}`);
}

const placeLine = ({ name, category, menuKeywords, address, area, lat, lng }) =>
  `  ${[name, category, menuKeywords.join(', '), address, area, `${lat}, ${lng}`].filter(Boolean).join(' | ')}`;

export function describeTally(tally) {
  const found = (reasons) => Object.entries(reasons).filter(([reason]) => tally.skipped[reason]);
  return [
    `Rows read: ${figure(tally.rows)}`,
    `Skipped: ${figure(tally.rows - tally.places)}`,
    ...found(LEFT_OUT).map(([reason, words]) => line(tally.countOf(reason), words)),
    ...found(BAD_ROWS).map(([reason, words]) => badRowsLine(words, tally.skipped[reason])),
    `Places: ${figure(tally.places)}`,
    line(tally.withCategory, 'with a category'),
    line(tally.withArea, 'with an area'),
    line(tally.withMenu, 'with a menu'),
  ].join('\n');
}

export const describeFirstPlaces = ({ firstPlaces }) => ['The first places:', ...firstPlaces.map(placeLine)].join('\n');

export const describeChanges = ({ added, updated, closed }, source) =>
  `Source "${source}": ${figure(added)} added, ${figure(updated)} updated, ${figure(closed)} closed.`;
