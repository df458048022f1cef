/** The phone's `{ user, token }` pairs, less the tokens that the server has turned down. */
export function createSessions(getSessions, onUnauthorized) {
  const expired = new Set();
  const all = () => getSessions().filter(({ token }) => token && !expired.has(token));

  async function use({ user, token }, work) {
    try {
      return await work();
    } catch (error) {
      if (error.code === 'unauthorized' && !expired.has(token)) {
        expired.add(token);
        // The user may have signed in again while the request was out.
        if (getSessions().some((session) => session.token === token)) onUnauthorized(user);
      }
      throw error;
    }
  }

  return { all, use };
}
