import { joinLines } from './joinLines.js';
import { partsOf } from './sourceFeatures.js';

const isIsland = ({ properties }) => properties.place === 'islet';
// OpenStreetMap counts the Río de la Plata as a river, so its bank is no coastline. A note on each stretch says so.
const isBank = ({ properties }) => properties.note?.startsWith("Please don't tag as coastline");

/** The sea as a feature with raw tags: all that lies south of the shore, less its islands. */
export function seaOf(features, { south }) {
  const [shore, ...strays] = joinLines(features.filter(isBank).flatMap(({ geometry }) => partsOf(geometry)));
  if (strays.length > 0) throw new Error(`The shore breaks off at ${strays[0][0]}`);

  const outline = [...shore, [shore.at(-1)[0], south], [shore[0][0], south], shore[0]];
  const islands = features.filter(isIsland).flatMap(({ geometry }) => partsOf(geometry).map(([ring]) => ring));
  return {
    type: 'Feature',
    geometry: { type: 'Polygon', coordinates: [outline, ...islands] },
    properties: { place: 'sea' },
  };
}
