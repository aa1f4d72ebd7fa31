import { DatabaseUnavailable } from './database.js';

/** Returns the result of `queryIndex` or, if that fails, of `queryTable`. `fallback` in the result tells which. */
export async function withFallback(log, queryIndex, queryTable) {
  try {
    return { ...(await queryIndex()), fallback: false };
  } catch (error) {
    // A table scan would only add load to a database that is unreachable or overloaded.
    if (error instanceof DatabaseUnavailable) throw error;
    log.error({ err: error }, 'index_failed');
    return { ...(await queryTable()), fallback: true };
  }
}
