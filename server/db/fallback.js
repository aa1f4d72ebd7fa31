/** Answers from an index or, should that fail, from a plain query. `fallback` in the answer tells which. */
export async function withFallback(log, indexed, plain) {
  try {
    return { ...(await indexed()), fallback: false };
  } catch (error) {
    log.error({ err: error }, 'index_failed');
    return { ...(await plain()), fallback: true };
  }
}
