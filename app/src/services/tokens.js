import SHA256 from 'crypto-js/sha256';
import { readSecret, removeSecret, writeSecret } from './secrets';

// The secure store takes only letters and digits in a key, and a user's id may be anything.
const keyOf = (user) => `token.${SHA256(user.id)}`;

/** A token outlasts its user's turn at the phone, because their sales may still be queued. */
export async function openTokens(users) {
  const tokens = new Map();
  for (const user of users) tokens.set(user.id, await readSecret(keyOf(user)));

  return {
    of: (user) => tokens.get(user.id) ?? undefined,

    async keep({ user, token }) {
      await writeSecret(keyOf(user), token);
      tokens.set(user.id, token);
    },

    drop(user) {
      tokens.delete(user.id);
      return removeSecret(keyOf(user));
    },
  };
}
