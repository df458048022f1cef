import { fail } from '#core/errors.js';

const TIMEOUT_MS = 120_000;

// Signing in is slow by design, so a session outlives its client.
const sessions = new Map();

export const trytonDecimal = (value) => ({ __class__: 'Decimal', decimal: String(value) });

export function trytonDate(date) {
  const [year, month, day] = date.split('-').map(Number);
  return { __class__: 'date', year, month, day };
}

function asText(_key, value) {
  if (value?.__class__ === 'Decimal') return value.decimal;
  if (value?.__class__ !== 'date') return value;
  return new Date(Date.UTC(value.year, value.month - 1, value.day)).toISOString().slice(0, 10);
}

function resultOf({ status, body }) {
  if (status === 401) fail('booksSignInRefused');
  if (status === 404) fail('booksUnreachable', { detail: 'HTTP 404: check the database’s name' });
  if (status !== 200) fail('booksUnreachable', { detail: `HTTP ${status}` });
  if (!body.error) return body.result;
  // An error meant for users is [kind, [message]]; any other is [message, traceback].
  const [first, second] = body.error;
  return fail('booksRefused', { detail: Array.isArray(second) ? second[0] : first });
}

/** Calls the models of the Tryton database at `url` over JSON-RPC, signing in when it has to. */
export function createClient({ url, username, password, context = {}, signal }) {
  const endpoint = url.replace(/\/?$/, '/');
  const account = JSON.stringify([endpoint, username, password]);

  async function send(method, params, headers) {
    try {
      const reply = await fetch(endpoint, {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...headers },
        body: JSON.stringify({ id: 0, method, params }),
        redirect: 'error',
        signal: AbortSignal.any([AbortSignal.timeout(TIMEOUT_MS), signal].filter(Boolean)),
      });
      const text = await reply.text();
      return { status: reply.status, body: reply.ok && JSON.parse(text, asText) };
    } catch (error) {
      return fail('booksUnreachable', { detail: error.cause?.code ?? error.name });
    }
  }

  async function signIn() {
    const [userId, session] = resultOf(await send('common.db.login', [username, { password }]));
    const key = Buffer.from(`${username}:${userId}:${session}`).toString('base64');
    sessions.set(account, { authorization: `Session ${key}` });
  }

  async function call(model, method, ...args) {
    const ask = () => send(`model.${model}.${method}`, [...args, context], sessions.get(account));
    const reply = sessions.has(account) && (await ask());
    if (reply && reply.status !== 401) return resultOf(reply);
    await signIn();
    return resultOf(await ask());
  }

  const find = (model, domain, fields = []) =>
    call(model, 'search_read', domain, 0, null, [['id', 'ASC']], ['id', ...fields]);

  return { call, find };
}
