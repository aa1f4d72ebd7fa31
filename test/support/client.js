import assert from 'node:assert/strict';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

const byMethod = (send) =>
  Object.fromEntries(METHODS.map((method) => [method, (...request) => send(method.toUpperCase(), ...request)]));

/**
 * Calls the API over HTTP. `client.post(path, body, headers)` expects success and gives the body;
 * `client.try.post(…)` gives `{ status, headers, body }`, whatever happened.
 */
export function apiClient(url, session = {}) {
  async function attempt(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData || body instanceof Uint8Array);
    const response = await fetch(new URL(path, url), {
      method,
      redirect: 'manual',
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(session.accessToken && { authorization: `Bearer ${session.accessToken}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answeredJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: answeredJson ? JSON.parse(bytes) : bytes };
  }

  async function succeed(method, path, ...rest) {
    const { status, body } = await attempt(method, path, ...rest);
    if (status >= 300) assert.fail(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  /** Every item of a list, page by page. */
  async function all(path) {
    const address = new URL(path, url);
    const items = [];
    for (;;) {
      const page = await succeed('GET', address);
      items.push(...page.items);
      if (!page.nextCursor) return items;
      address.searchParams.set('cursor', page.nextCursor);
    }
  }

  const refresh = async () => Object.assign(session, await succeed('POST', '/auth/refresh', session));

  return { ...byMethod(succeed), try: byMethod(attempt), all, session, refresh };
}
