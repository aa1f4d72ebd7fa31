import { SetupError } from '@kinbite/server/setupError.js';
import { garbledFile } from './garbled.js';

// Big registers hold a few broken characters. More than this share means the wrong encoding.
const MOST_GARBLED = 0.001;

function outsideMessage({ west, south, east, north }, { city, crs }) {
  const bounds = [west - 0.01, south - 0.01, east + 0.01, north + 0.01].map((degrees) => degrees.toFixed(2));
  return (
    `The file’s places lie outside ${city.name}. ${crs ? `Check that they are in ${crs}. ` : ''}` +
    `To launch their city, run this first:\n  npm run city -- setup --name NAME --time-zone ZONE --bounds=${bounds}`
  );
}

/** Refuses a file whose rows show that it was misread as a whole, naming the cause. */
export function requireSoundFile(tally, options) {
  const firstRow = (reason) => `row ${tally.skipped[reason].rows[0]}`;

  if (tally.countOf('garbled') > tally.rows * MOST_GARBLED) throw garbledFile(firstRow('garbled'));
  if (tally.countOf('swapped') > tally.places) {
    throw new SetupError(
      `Latitude and longitude are swapped, as in ${firstRow('swapped')}. ` +
        'Mend the file, or say which column is which: --column lat=HEADING --column lng=HEADING.',
    );
  }
  if (tally.countOf('projected') > tally.places + tally.countOf('outside')) {
    throw new SetupError(
      `The positions are not degrees, as in ${firstRow('projected')}, and the file does not name their projection. ` +
        'Ask its publisher, and give it like this: --crs EPSG:5179.',
    );
  }

  // A file of closures alone is sound, unless it claims to be everything.
  const onlyCloses = tally.countOf('closed') > 0 && !options.wholeList;
  if (tally.places > 0) return;
  if (tally.countOf('outside') > 0) throw new SetupError(outsideMessage(tally.elsewhere, options));
  if (tally.countOf('noPosition') > 0)
    throw new SetupError('The file has no positions, and addresses are not looked up.');
  if (!onlyCloses) throw new SetupError('The file lists no open place to eat.');
}
