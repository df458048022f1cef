import { fail } from '#core/errors.js';
import { commit } from '../db/commit.js';
import { admitDevice } from '../devices/devices.js';
import { attemptBy, forgetFailures, noteFailure, requireTriesLeft } from './attempts.js';
import { matchesPassword } from './passwords.js';
import { issueToken } from './tokens.js';
import { findUserRow, userFrom } from './users.js';

export async function signIn({ db, now }, { username, password, deviceCode }, address) {
  const attempt = attemptBy(username, address);
  await requireTriesLeft(db, attempt, now());
  const { passwordHash } = (await findUserRow(db, username)) ?? {};
  const matches = await matchesPassword(password, passwordHash);

  // Hashing is slow, and meanwhile other guesses may have failed or the password been reset.
  const session = await commit(db, async (trx) => {
    await requireTriesLeft(trx, attempt, now());
    const row = await findUserRow(trx, username);
    if (!matches || row?.passwordHash !== passwordHash) {
      await noteFailure(trx, attempt, now());
      return undefined;
    }
    if (row.revokedAt) fail('wrongPassword', { revoked: true });
    await forgetFailures(trx, attempt);
    if (deviceCode) await admitDevice(trx, deviceCode, now());
    const token = await issueToken(trx, { userId: row.id, deviceCode }, now());
    return { token, user: userFrom(row) };
  });
  return session ?? fail('wrongPassword');
}
