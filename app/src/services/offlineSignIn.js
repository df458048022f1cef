import { fail } from '@fuel-station/core/errors.js';
import { OFFLINE_SIGN_IN } from '../config/limits';
import { hashPassword } from './passwordHash';
import { readPreference, writePreference } from './preferences';
import { newId } from './random';

const KEY = 'offlineSignIn';

const isNamed = (user, username) => user.username.toLowerCase() === username.toLowerCase();

function pauseLeftMs({ failures = 0, failedAt }, nowMs) {
  const { freeTries, firstPauseMs, longestPauseMs } = OFFLINE_SIGN_IN;
  if (failures < freeTries) return 0;
  const pauseMs = Math.min(firstPauseMs * 2 ** (failures - freeTries), longestPauseMs);
  // A clock that was put back must not lock anyone out for that long.
  return pauseMs - Math.abs(nowMs - failedAt);
}

/** The users whom the server has accepted on this phone, each with a salted hash. */
export async function openOfflineSignIn(now) {
  let { accounts = [] } = await readPreference(KEY);

  function keep(changed) {
    accounts = changed;
    return writePreference(KEY, { accounts });
  }

  const allBut = ({ id, username }) =>
    accounts.filter(({ user }) => user.id !== id && !isNamed(user, username));
  const put = (account) => keep([...allBut(account.user), account]);
  const accountOf = (username) => accounts.find(({ user }) => isNamed(user, username));

  async function holderOf({ username, password }) {
    const account = accountOf(username);
    const matches = account && account.hash === (await hashPassword(password, account.salt));
    return matches ? account.user : undefined;
  }

  return {
    holderOf,
    users: () => accounts.map(({ user }) => user),
    forget: (user) => keep(allBut(user)),

    async remember(user, password) {
      const salt = newId();
      await put({ user, salt, hash: await hashPassword(password, salt) });
    },

    async signIn(credentials) {
      const account = accountOf(credentials.username) ?? fail('firstSignInOnline');
      const pauseMs = pauseLeftMs(account, now());
      if (pauseMs > 0) fail('signInPaused', { seconds: Math.ceil(pauseMs / 1000) });

      const user = await holderOf(credentials);
      const { failures = 0 } = account;
      if (!user) await put({ ...account, failures: failures + 1, failedAt: now() });
      else if (failures > 0) await put({ ...account, failures: 0 });
      return user ?? fail('wrongPassword');
    },
  };
}
