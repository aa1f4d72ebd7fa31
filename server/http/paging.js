import { z } from 'zod';

const DEFAULT_LIMIT = 20;
const MAX_LIMIT = 100;

export const encodeCursor = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');

function decodeCursor(cursor, { issues }) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url'));
  } catch {
    issues.push({ code: 'custom', message: 'Not a cursor of this list', input: cursor });
  }
}

/** The query string of a list. The handler's `cursor` is the decoded position of the last item seen. */
export function pageQuery(positionSchema, { defaultLimit = DEFAULT_LIMIT, maxLimit = MAX_LIMIT } = {}) {
  return z.object({
    cursor: z.string().transform(decodeCursor).pipe(positionSchema).optional(),
    limit: z.coerce.number().int().min(1).max(maxLimit).default(defaultLimit),
  });
}

export const pageOf = (itemSchema) => z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });

/** Takes up to `limit + 1` rows: the extra one tells that there is another page. */
export function toPage(rows, limit, positionOf) {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? encodeCursor(positionOf(items.at(-1))) : null };
}
