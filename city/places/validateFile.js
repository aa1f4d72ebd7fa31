import { SetupError } from '@kinbite/server/setupError.js';
import { createGarbledTextError } from './garbled.js';
import { quoteValue } from './report.js';

// Large registers contain a few corrupt characters. A higher ratio of garbled rows means a wrong encoding.
const MAX_GARBLED_RATIO = 0.001;
const BOUNDS_MARGIN_DEGREES = 0.01;
const POSITION_OPTIONS = '--column lat=HEADING --column lng=HEADING';

function describeOutsideCity({ west, south, east, north }, { city, crs }) {
  const margin = BOUNDS_MARGIN_DEGREES;
  const bounds = [west - margin, south - margin, east + margin, north + margin].map((degrees) => degrees.toFixed(2));
  return (
    `The file’s places lie outside ${city.name}. ${crs ? `Check that --crs ${crs} is their projection. ` : ''}` +
    `To launch their city, run this first:\n  npm run city -- setup --name NAME --bounds=${bounds}`
  );
}

function describeFirstPosition({ rows, firstValue: [x, y] }) {
  return `row ${rows[0]} has the latitude ${quoteValue(y)} and the longitude ${quoteValue(x)}`;
}

function validateFileWithoutPlaces(tally, options) {
  const { outside, invalidPosition, noPosition, noName, closed } = tally.skipped;
  if (outside) throw new SetupError(describeOutsideCity(tally.outsideBounds, options));
  if (invalidPosition) {
    throw new SetupError(
      `The positions are not numbers: ${describeFirstPosition(invalidPosition)}. ` +
        `Write them like 37.5665 or -34.9011, or name other columns: ${POSITION_OPTIONS}.`,
    );
  }
  if (noPosition) {
    throw new SetupError(
      'The file has no positions: its latitudes and longitudes are empty, and addresses are not looked up. ' +
        `If other columns hold them, add ${POSITION_OPTIONS}.`,
    );
  }
  if (noName) throw new SetupError('The places have no names. If another column has them, add --column name=HEADING.');
  // A file of only closed places is valid, unless --whole-list would make it close the entire source.
  if (!closed || options.wholeList) throw new SetupError('The file lists no open place to eat.');
}

/** Throws a SetupError that names the cause when `tally` shows that the file as a whole was misread. */
export function validateFile(tally, options) {
  const { garbled, swapped, projected } = tally.skipped;

  if (tally.countOf('garbled') > tally.rows * MAX_GARBLED_RATIO) {
    throw createGarbledTextError(`row ${garbled.rows[0]}`, garbled.firstValue);
  }
  if (tally.countOf('swapped') > tally.places) {
    throw new SetupError(
      `Latitude and longitude are swapped: ${describeFirstPosition(swapped)}. ` +
        `Correct the file, or say which column is which: ${POSITION_OPTIONS}.`,
    );
  }
  if (tally.countOf('projected') > tally.places + tally.countOf('outside')) {
    throw new SetupError(
      `The positions are not degrees: ${describeFirstPosition(projected)}. ` +
        'Ask the file’s publisher for their projection, and give it like this: --crs EPSG:5179.',
    );
  }
  if (tally.places === 0) validateFileWithoutPlaces(tally, options);
}
