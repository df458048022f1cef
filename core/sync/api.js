import { fail } from '../errors.js';

export const TIMEOUT_MS = 15_000;

/** Carries the newest cursor that the phone has seen. A server that never issued it went back. */
export const SEEN_HEADER = 'sync-seen';

const ACCEPTED = ['stored', 'same', 'stale'];
const DECLINED = ['refused', 'wait', 'conflict'];

export const isAccepted = ({ outcome }) => ACCEPTED.includes(outcome);

const isBusy = (status) => status === 408 || status === 429 || status >= 500;
const isText = (value) => typeof value === 'string';

/** Throws for any reply but a success, or a refusal in the server's own words. */
function readReply({ status, body }) {
  const isOk = status >= 200 && status < 300;
  const isParsed = typeof body === 'object' && body !== null;
  if (status === 413) fail('requestTooLarge');
  // A Wi-Fi portal or a proxy answers with any status, 200 and 401 included.
  if (!isParsed || !(isOk || isText(body.code))) fail('unreachable', { busy: isBusy(status) });
  if (isBusy(status)) fail(body.code, body.params);
  return { isOk, body };
}

function verdictOn(record, { isOk, body }) {
  if (body.id === record.id && (isOk ? ACCEPTED : DECLINED).includes(body.outcome)) return body;
  return isOk ? fail('unreachable') : fail(body.code, body.params);
}

/**
 * The server's routes, over `request({ method, path, query, headers, body, timeoutMs })`,
 * which gives `{ status, body }` or throws when no response came.
 */
export function createApi(request) {
  async function send({ token, seen }, { headers, ...call }) {
    const reply = await request({
      ...call,
      headers: {
        ...headers,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(seen && { [SEEN_HEADER]: seen }),
      },
      timeoutMs: TIMEOUT_MS,
    }).catch(() => fail('unreachable'));
    return readReply(reply);
  }

  async function ask(caller, call, isExpected = () => true) {
    const { isOk, body } = await send(caller, call);
    if (!isOk) fail(body.code, body.params);
    return isExpected(body) ? body : fail('unreachable');
  }

  const get = (path, query) => ({ method: 'GET', path, query });
  const post = (path, body, headers) => ({ method: 'POST', path, body, headers });
  const hasCursor = ({ cursor }) => isText(cursor);

  return {
    health: () => ask({}, get('/health'), ({ service }) => service === 'fuel-station'),
    login: (credentials) => ask({}, post('/auth/login', credentials), ({ token }) => isText(token)),
    registerDevice: (token, name) =>
      ask({ token }, post('/devices', { name }), ({ code }) => isText(code)),
    get: (token, path, query) => ask({ token }, get(path, query)),

    // The engine's calls. Their `caller` is `{ token, seen }`.
    master: (caller, since) => ask(caller, get('/master', since && { since }), hasCursor),
    changes: (caller, after) => ask(caller, get('/sync/changes', after && { after }), hasCursor),
    sheets: (caller, shifts) => ask(caller, post('/sync/sheets', { shifts }), hasCursor),
    async put(caller, { entity, record }) {
      const call = { method: 'PUT', path: `/${entity}/${record.id}`, body: record };
      return verdictOn(record, await send(caller, call));
    },
    batch(caller, { bytes, digest }, since) {
      const call = post('/sync/batch', bytes, { 'content-type': 'application/octet-stream' });
      return ask(
        caller,
        { ...call, query: since && { since } },
        (reply) => reply.digest === digest,
      );
    },
  };
}
