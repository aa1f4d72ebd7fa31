import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { z } from 'zod';
import { toPage } from '../../http/paging.js';
import { placeCards } from '../places/cards.js';
import { scoredAs, scoringOf, scoringSchema } from '../places/scoring.js';
import { loadViewer } from '../places/viewer.js';

// Any review can move any place up or down a list. So a cursor holds no position: it names the places shown so far,
// and the next page is the best of the rest.

// Proxies refuse a request line over 8 kB. In a large city this ends a list after some 3,000 places.
const LONGEST_CURSOR = 7000;
const LONGEST_UNPACKED = 100_000;
const FEW_RESOURCES = { level: 1, windowBits: 9, memLevel: 5 };

function pack(numbers) {
  const steps = numbers.toSorted((a, b) => a - b).map((number, index, all) => number - (all[index - 1] ?? 0));
  return deflateRawSync(JSON.stringify(steps), FEW_RESOURCES).toString('base64');
}

function unpack(packed) {
  try {
    const steps = JSON.parse(inflateRawSync(Buffer.from(packed, 'base64'), { maxOutputLength: LONGEST_UNPACKED }));
    let number = 0;
    return steps.map((step) => (number += step));
  } catch {
    return null;
  }
}

export const cursorSchema = z.object({
  scoring: scoringSchema,
  shown: z.string().transform(unpack).pipe(z.array(z.int32(), 'Not a cursor of this list')),
  lastMatch: z.int().min(0).max(100),
});

/** A page of cards. `rank(db, viewer, filters, count)` gives `{id, number, reason?}` for each of the best places. */
export async function pageOfPlaces({ server: { db }, diner, now, t, query }, rank) {
  const { cursor, limit, lat, lng, radiusKm, ...chosen } = query;
  const { scoring, shown = [], lastMatch } = cursor ?? {};
  const viewer = scoring ? scoredAs({ ...diner, t }, scoring) : await loadViewer(db, { diner, now, t });
  const circle = lat === undefined ? undefined : { lat, lng, radiusKm };

  const ranked = await rank(db, viewer, { ...chosen, circle, shown, lastMatch }, limit + 1);
  const { items, nextCursor } = toPage(ranked, limit, ({ match = 0 }) => ({
    scoring: scoringOf(viewer),
    shown: pack([...shown, ...ranked.slice(0, limit).map(({ number }) => number)]),
    lastMatch: match,
  }));
  const ids = items.map(({ id }) => id);
  const cards = await placeCards(db, viewer, ids);
  cards.forEach((card, index) => (card.reason = items[index].reason ?? card.reason));
  return { items: cards, nextCursor: nextCursor?.length > LONGEST_CURSOR ? null : nextCursor };
}
