const stackFrames = (error) => error.stack?.split('\n').filter((line) => /^\s+at /.test(line));

/**
 * URLs hold tokens and coordinates, and the messages of database and mail errors quote what was sent.
 * So a request is logged as its route, and an error as its kind and place.
 */
export function privateLogger(level) {
  const err = (error) => ({
    type: error.constructor.name,
    code: error.code,
    constraint: error.constraint,
    stack: stackFrames(error),
    cause: error.cause instanceof Error ? err(error.cause) : undefined,
  });
  return { level, serializers: { req: ({ method, routeOptions }) => ({ method, route: routeOptions?.url }), err } };
}
