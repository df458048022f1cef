import { hash } from 'node:crypto';
import { fail } from '#core/errors.js';
import { timestamp } from '#core/time.js';
import { plainUsername } from './users.js';

const WINDOW_MINUTES = 15;
const MAX_FROM_ONE_ADDRESS = 10;
const MAX_FROM_ALL_ADDRESSES = 50;
const MAX_FOR_ALL_USERNAMES = 100;

const windowStart = (nowMs) => timestamp(nowMs - WINDOW_MINUTES * 60_000);

// Hashed, because people type their password into the username field.
export const attemptBy = (username, address) => ({
  usernameHash: hash('sha256', plainUsername(username)),
  address,
});

/**
 * Refuses a username that keeps failing from an address. A station's phones share one address, so
 * nobody is locked out by the failures of others: those only cut the tries allowed to one.
 */
export async function requireTriesLeft(db, { usernameHash, address }, nowMs) {
  const { own, ofUsername, ofAddress } = await db
    .selectFrom('failedSignIns')
    .where('at', '>', windowStart(nowMs))
    .select((eb) => {
      const count = (fields) => eb.fn.countAll().filterWhere(eb.and(fields));
      return [
        count({ usernameHash, address }).as('own'),
        count({ usernameHash }).as('ofUsername'),
        count({ address }).as('ofAddress'),
      ];
    })
    .executeTakeFirst();
  const isGuessing = ofUsername >= MAX_FROM_ALL_ADDRESSES || ofAddress >= MAX_FOR_ALL_USERNAMES;
  if (own >= (isGuessing ? 1 : MAX_FROM_ONE_ADDRESS))
    fail('tooManySignIns', { minutes: WINDOW_MINUTES });
}

export async function noteFailure(trx, attempt, nowMs) {
  await trx.deleteFrom('failedSignIns').where('at', '<=', windowStart(nowMs)).execute();
  await trx
    .insertInto('failedSignIns')
    .values({ ...attempt, at: timestamp(nowMs) })
    .execute();
}

export const forgetFailures = (trx, attempt) =>
  trx
    .deleteFrom('failedSignIns')
    .where((eb) => eb.and(attempt))
    .execute();
