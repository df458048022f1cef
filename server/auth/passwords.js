import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;

// 16 MB a hash, so that a whole station signing in at once fits a small machine.
const COST = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;

const derive = (password, salt, cost) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, cost);

const written = ({ N, r, p }, salt, key) =>
  ['scrypt', N, r, p, salt, key.toString('hex')].join('$');

// Checked where there is no hash, so that the time taken does not tell which usernames exist.
const NO_PASSWORD = written(COST, 'none', Buffer.alloc(KEY_BYTES));

export async function hashPassword(password, cost = COST) {
  if (password.length < MIN_PASSWORD_LENGTH || password.length > MAX_PASSWORD_LENGTH) {
    throw new Error(`A password has ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`);
  }
  const salt = randomBytes(16).toString('hex');
  return written(cost, salt, await derive(password, salt, cost));
}

export async function matchesPassword(password, hash) {
  const [, N, r, p, salt, key] = (hash ?? NO_PASSWORD).split('$');
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, 'hex'));
}
