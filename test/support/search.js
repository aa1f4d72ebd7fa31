export const searchPath = (params) => `/search?${new URLSearchParams(params)}`;

/** Makes every query on the search index fail while `work` runs. */
export async function withBrokenSearchIndex({ db }, work) {
  await db.pool.query('ALTER TABLE search_terms RENAME TO search_terms_lost');
  try {
    await work();
  } finally {
    await db.pool.query('ALTER TABLE search_terms_lost RENAME TO search_terms');
  }
}

/** Leaves a test's own places alone in the results. */
export const closeAllPlaces = ({ db }) => db.pool.query('UPDATE restaurants SET closed = true');
