import { hash, randomBytes } from 'node:crypto';
import { fail } from '#core/errors.js';
import { DAY_MS, timestamp } from '#core/time.js';

export const TOKEN_LIFETIME_MS = 30 * DAY_MS;

const hashOf = (token) => hash('sha256', token);

const oldestValid = (nowMs) => timestamp(nowMs - TOKEN_LIFETIME_MS);

export async function issueToken(trx, { userId, deviceCode = null }, nowMs) {
  const token = randomBytes(32).toString('base64url');
  await trx.deleteFrom('tokens').where('issuedAt', '<', oldestValid(nowMs)).execute();
  await trx
    .insertInto('tokens')
    .values({ hash: hashOf(token), userId, deviceCode, issuedAt: timestamp(nowMs) })
    .execute();
  return token;
}

/** The stored user whose token this is. `revoked` tells a phone to end their offline sign-in too. */
export async function holderOf(db, token, nowMs) {
  const row = await db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .selectAll('users')
    .select('revoked')
    .where('hash', '=', hashOf(token))
    .where('issuedAt', '>=', oldestValid(nowMs))
    .executeTakeFirst();
  if (row?.revoked) fail('unauthorized', { revoked: true });
  return row ?? fail('unauthorized');
}

/** Ends the tokens of `{ userId }` or of `{ deviceCode }`. */
export const revokeTokens = (trx, holder) =>
  trx
    .updateTable('tokens')
    .set({ revoked: 1 })
    .where((eb) => eb.and(holder))
    .execute();

/** The token that sets a phone up is issued before the phone has a code, and must end with it. */
export const tieTokenToDevice = (trx, token, deviceCode) =>
  trx
    .updateTable('tokens')
    .set({ deviceCode })
    .where('hash', '=', hashOf(token))
    .where('deviceCode', 'is', null)
    .execute();
