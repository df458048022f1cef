import PBKDF2 from 'crypto-js/pbkdf2';
import { OFFLINE_SIGN_IN } from '../config/limits';
import { newId } from './random';
import { readSecret, writeSecret } from './secrets';

const SECRET_KEY = 'hashSecret';

async function phoneSecret() {
  const kept = await readSecret(SECRET_KEY);
  if (kept) return kept;
  const secret = newId();
  await writeSecret(SECRET_KEY, secret);
  return secret;
}

/** Mixes in a secret from the secure store, so a copy of the app's files allows no guessing. */
export async function hashPassword(password, salt) {
  const options = { keySize: 8, iterations: OFFLINE_SIGN_IN.hashRounds };
  return PBKDF2(password.normalize('NFKC'), salt + (await phoneSecret()), options).toString();
}
