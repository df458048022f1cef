import { checkField, fail, failOnProblems } from '@fuel-station/core/errors.js';
import noop from 'lodash/noop';
import { OFFLINE_SIGN_IN } from '../config/limits';
import { sessionExpired, signedIn, signedOut } from './session';

// The server's own verdicts. After any other failure, the phone checks the password itself.
const VERDICTS = ['wrongPassword', 'tooManySignIns', 'deviceRevoked', 'badRequest'];

export function readCredentials(problems, { username, password }) {
  return {
    username: checkField(problems, 'username', () => username.trim() || fail('required')),
    password: checkField(problems, 'password', () => password || fail('required')),
  };
}

/** Throws an error again, as the problem of the field that `fields` names for its code. */
export const blame = (fields) => (error) => {
  if (fields[error.code]) failOnProblems({ [fields[error.code]]: error });
  throw error;
};

const forget = ({ tokens, offline }, user) =>
  Promise.all([tokens.drop(user), offline.forget(user)]);

/** A password that the server has turned down must not open the phone offline either. */
async function heedVerdict(station, credentials, { code }) {
  if (code === 'deviceRevoked') {
    for (const user of station.offline.users()) await forget(station, user);
  }
  const holder = code === 'wrongPassword' && (await station.offline.holderOf(credentials));
  if (holder) await forget(station, holder);
}

/** The user, or undefined where the server gave no verdict. */
async function signInOnline(station, credentials) {
  const { api, store, engine, tokens, offline } = station;
  const deviceCode = store.value('device').code;
  const session = await api.login({ ...credentials, deviceCode }).catch(async (error) => {
    if (VERDICTS.includes(error.code)) {
      await heedVerdict(station, credentials, error);
      throw error;
    }
    engine.networkChanged(false);
  });
  if (!session) return undefined;
  await offline.remember(session.user, credentials.password);
  await tokens.keep(session);
  return session.user;
}

/** A slow server keeps no known user waiting. If it then refuses them, their session ends. */
const identify = (credentials) => async (dispatch, _getState, station) => {
  const online = signInOnline(station, credentials);
  const patience = new Promise((resolve) => setTimeout(resolve, OFFLINE_SIGN_IN.serverPatienceMs));
  const accepted = await Promise.race([online, patience]);
  if (accepted) return accepted;
  try {
    const user = await station.offline.signIn(credentials);
    online.catch((verdict) => dispatch(endSession(user, verdict)));
    return user;
  } catch (refusal) {
    return (await online) ?? Promise.reject(refusal);
  }
};

export const signIn = (form) => async (dispatch, getState, station) => {
  const problems = {};
  const credentials = readCredentials(problems, form);
  failOnProblems(problems);

  const user = await dispatch(identify(credentials)).catch(blame({ wrongPassword: 'password' }));
  if (getState().session.user?.id !== user.id) dispatch(signedOut());
  dispatch(signedIn(user));
  // Old prices do not stop anyone from selling. Home warns once they are a day old.
  station.engine.refreshMaster().catch(noop);
};

/** After a 401: the user signs in again, and only online if the server has revoked them. */
export const endSession = (user, error) => (dispatch, getState, station) => {
  if (getState().session.user?.id === user.id) dispatch(sessionExpired());
  return error.params?.revoked ? forget(station, user) : station.tokens.drop(user);
};

export const askServer = (path, query) => async (dispatch, getState, station) => {
  const { user } = getState().session;
  const token = station.tokens.of(user);
  try {
    return await station.api.get(token, path, query);
  } catch (error) {
    const isCurrent = station.tokens.of(user) === token;
    if (error.code === 'unauthorized' && isCurrent) await dispatch(endSession(user, error));
    throw error;
  }
};
