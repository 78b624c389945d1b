import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse battery';

/** Calls the API over HTTP. Each call gives `{ status, headers, body }`. */
export function apiClient(baseUrl, token) {
  const call = (method) => async (path, body, headers) => {
    const isJson =
      body !== undefined && !(body instanceof FormData || body instanceof URLSearchParams);
    const response = await fetch(new URL(path, baseUrl()), {
      method,
      redirect: 'manual',
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const type = response.headers.get('content-type') ?? '';
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = /^(text|application)\//.test(type) ? bytes.toString() : undefined;
    const answer = type.includes('json') ? JSON.parse(text) : (text ?? bytes);
    return { status: response.status, headers: response.headers, body: answer };
  };
  return {
    token,
    get: (path, headers) => call('GET')(path, undefined, headers),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

/** The body of a call that must succeed. */
export async function ok(call) {
  const { status, body } = await call;
  if (status >= 400) throw new Error(`Answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Multipart data, in which bytes become a file. */
export function form(fields) {
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    data.append(name, value instanceof Uint8Array ? new Blob([value]) : value);
  }
  return data;
}

/** Ways into a running sandbox, shared by the API tests, browser tests and benchmarks. */
export function sandboxClient(baseUrl) {
  const nobody = apiClient(baseUrl);
  const withSession = ({ token, user }) => ({ ...apiClient(baseUrl, token), user });
  return {
    nobody,
    withSession,

    /** A new signed-in user. */
    as: async (role, approval = 'approved') =>
      withSession(await ok(nobody.post('/sandbox/users', { role, approval }))),

    /** A new user with a password; a retailer or partner is then pending. */
    async signUp(role, details) {
      const email = `${role}-${randomUUID()}@example.com`;
      const account = { name: `Test ${role}`, email, password: PASSWORD, role, ...details };
      return withSession(await ok(nobody.post('/auth/signup', account)));
    },

    advanceClock: (advanceSeconds) => ok(nobody.post('/sandbox/clock', { advanceSeconds })),
  };
}

/** Signs in to the back office. `act` presses a button of one of its pages. */
export async function backOffice(nobody, credentials) {
  const signIn = await nobody.post('/admin/login', new URLSearchParams(credentials));
  const headers = { cookie: signIn.headers.getSetCookie()[0].split(';')[0] };
  return {
    headers,
    read: (slug) => ok(nobody.get(`/admin/${slug}`, headers)),
    act: (slug, action, id, fields) =>
      nobody.post(`/admin/${slug}`, new URLSearchParams({ action, id, ...fields }), headers),
  };
}
