import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { z } from 'zod';
import { toPage } from '../../http/paging.js';
import { placeCards } from '../places/cards.js';
import { scoredAs, scoringOf, scoringSchema } from '../places/scoring.js';
import { loadViewer } from '../places/viewer.js';

// A review can reorder the list between two requests, so a keyset cursor would repeat or skip places. This cursor
// holds the numbers of the places already shown, and the next page is the top of the remainder.

// Proxies reject a request line over 8 kB. In a large city this limit ends a list after about 3,000 places.
const MAX_CURSOR_LENGTH = 7000;
const MAX_INFLATED_BYTES = 100_000;
const DEFLATE_OPTIONS = { level: 1, windowBits: 9, memLevel: 5 };

function encodeNumbers(numbers) {
  const deltas = numbers.toSorted((a, b) => a - b).map((number, index, sorted) => number - (sorted[index - 1] ?? 0));
  return deflateRawSync(JSON.stringify(deltas), DEFLATE_OPTIONS).toString('base64');
}

/** Returns null if `encoded` is malformed. */
function decodeNumbers(encoded) {
  try {
    const deltas = JSON.parse(inflateRawSync(Buffer.from(encoded, 'base64'), { maxOutputLength: MAX_INFLATED_BYTES }));
    let number = 0;
    return deltas.map((delta) => (number += delta));
  } catch {
    return null;
  }
}

export const cursorSchema = z.object({
  scoring: scoringSchema,
  shown: z.string().transform(decodeNumbers).pipe(z.array(z.int32(), 'Not a cursor of this list')),
  lastMatch: z.int().min(0).max(100),
});

/** Loads one page of cards. `rankPlaces(db, viewer, filters, limit)` returns rows of `{ id, number, match?, reason? }`. */
export async function loadRankedPage({ server: { db }, diner, now, t, query }, rankPlaces) {
  const { cursor, limit, lat, lng, radiusKm, ...filters } = query;
  const { scoring, shown: shownNumbers, lastMatch } = cursor ?? {};
  const viewer = scoring ? scoredAs({ ...diner, t }, scoring) : await loadViewer(db, { diner, now, t });
  const circle = lat === undefined ? undefined : { lat, lng, radiusKm };

  const places = await rankPlaces(db, viewer, { ...filters, circle, shownNumbers, lastMatch }, limit + 1);
  const pageNumbers = places.slice(0, limit).map(({ number }) => number);
  const { items, nextCursor } = toPage(places, limit, ({ match = 0 }) => ({
    scoring: scoringOf(viewer),
    shown: encodeNumbers([...(shownNumbers ?? []), ...pageNumbers]),
    lastMatch: match,
  }));
  const ids = items.map(({ id }) => id);
  const cards = await placeCards(db, viewer, ids);
  cards.forEach((card, index) => (card.reason = items[index].reason ?? card.reason));
  return { items: cards, nextCursor: nextCursor?.length > MAX_CURSOR_LENGTH ? null : nextCursor };
}
