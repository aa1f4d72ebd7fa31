import { matchPercent } from '@kinbite/rules/match';
import { narrowing } from './filters.js';
import { countUpTo, findBestFrom, findBestOfAll } from './matchQueries.js';

// These decide only how much is read, never what is found.
const fewFor = (count) => Math.round(150 * Math.sqrt(count));
const firstDepth = (count, narrowed) => Math.cbrt(count) * (narrowed ? 2.2 : 1.5);
// Taste has three axes, so the number of places within reach grows as the cube of the depth.
const deeper = (depth, found, count) => depth * Math.cbrt((2 * count) / (found + 0.1));

/**
 * The first `count` places by match, before affinity has its say. Where the filters leave few, all are read.
 * Otherwise it looks just under the best match possible, then deeper until it has enough.
 */
export async function bestMatches(db, viewer, filters, count) {
  const narrowed = narrowing(viewer, filters);
  const few = fewFor(count);
  if (narrowed && (await countUpTo(db, narrowed, few)) < few) return findBestOfAll(db, viewer, filters, count);

  const weight = viewer.weights[filters.category] ?? Math.max(...Object.values(viewer.weights));
  const top = matchPercent({ taste: viewer.profile, tasteAvg: viewer.profile, weight });
  const passed = filters.shown?.length ?? 0;
  let depth = filters.lastMatch === undefined ? firstDepth(count, narrowed) : Math.max(0, top - filters.lastMatch) + 1;
  for (;;) {
    const floor = Math.max(0, top - Math.ceil(depth));
    const found = await findBestFrom(db, viewer, filters, count, floor);
    if (found[count - 1]?.match >= floor || floor === 0) return found;
    depth = deeper(Math.ceil(depth), passed + found.length, passed + count);
  }
}
