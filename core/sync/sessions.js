const keyOf = ({ user, token }) => `${user.id} ${token}`;

/** The phone's `{ user, token }` pairs, less those that the server has turned down. */
export function createSessions(getSessions, onUnauthorized) {
  const turnedDown = new Set();

  async function use(session, work) {
    try {
      return await work();
    } catch (error) {
      const key = keyOf(session);
      if (error.code === 'unauthorized' && !turnedDown.has(key)) {
        turnedDown.add(key);
        // The user may have signed in again while the request was out.
        if (getSessions().some((held) => keyOf(held) === key)) onUnauthorized(session.user, error);
      }
      throw error;
    }
  }

  return {
    use,
    all: () => getSessions().filter((session) => !turnedDown.has(keyOf(session))),
    /** A user may have signed in offline since, and must be asked again once the server is back. */
    tryAllAgain: () => turnedDown.clear(),
  };
}
