import { hash, randomBytes } from 'node:crypto';
import { DAY_MS, timestamp } from '#core/time.js';
import { userFrom } from './users.js';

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

/** Whose token this is. Undefined if it is unknown, revoked or expired. */
export async function holderOf(db, token, nowMs) {
  const row = await db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .selectAll('users')
    .where('hash', '=', hashOf(token))
    .where('issuedAt', '>=', oldestValid(nowMs))
    .executeTakeFirst();
  return row && userFrom(row);
}

/** The token that sets a phone up is issued before the phone has a code, and must end with it. */
export const tieTokenToDevice = (trx, token, deviceCode) =>
  trx
    .updateTable('tokens')
    .set({ deviceCode })
    .where('hash', '=', hashOf(token))
    .where('deviceCode', 'is', null)
    .execute();
