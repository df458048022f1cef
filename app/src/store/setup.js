import { checkField, fail, failOnProblems } from '@fuel-station/core/errors.js';
import { may } from '@fuel-station/core/roles.js';
import { refreshMaster } from '@fuel-station/core/sync/masterData.js';
import { parseNote } from '@fuel-station/core/text.js';
import { MAX_DEVICE_NAME_LENGTH } from '../config/limits';
import { apiAt } from '../services/api';
import { claimDevice } from '../services/deviceClaim';
import { parseServerAddress } from '../services/serverAddress';
import { saveDeviceSettings } from './settings';
import { blame, readCredentials } from './signIn';

export const SETUP_STEPS = ['connect', 'signIn', 'master', 'register'];

function readLink(problems, form) {
  const serverUrl = checkField(problems, 'address', () => parseServerAddress(form.address));
  return { serverUrl, api: apiAt(() => serverUrl), credentials: readCredentials(problems, form) };
}

const signInAdmin = (api, credentials) =>
  api
    .login(credentials)
    .then((session) => (may(session.user, 'administer') ? session : fail('adminRequired')))
    .catch(blame({ wrongPassword: 'password', adminRequired: 'username' }));

/** Links the phone to a server. The device code comes last, so that a failed try uses none up. */
export const setUp = (form, onStep) => async (dispatch, _getState, station) => {
  const { store, offline, now } = station;
  const problems = {};
  const { serverUrl, api, credentials } = readLink(problems, form);
  const name = checkField(
    problems,
    'deviceName',
    () => parseNote(form.deviceName, MAX_DEVICE_NAME_LENGTH) ?? fail('required'),
  );
  failOnProblems(problems);

  onStep('connect');
  await api.health();
  onStep('signIn');
  const session = await signInAdmin(api, credentials);
  onStep('master');
  await refreshMaster({ store, api, now }, session);
  onStep('register');
  const { code } = await api.registerDevice(session.token, name);

  // The admin can then sign in offline if the server moves. Their token is not left on the phone.
  await offline.remember(session.user, credentials.password);
  await dispatch(saveDeviceSettings({ serverUrl }));
  await claimDevice(store, { code, name });
};

/** Follows the server to a new address. The tables, the queue and the device code stay. */
export const moveServer = (form) => async (dispatch, _getState, station) => {
  const problems = {};
  const { serverUrl, api, credentials } = readLink(problems, form);
  failOnProblems(problems);

  await api.health().catch(blame({ unreachable: 'address' }));
  const deviceCode = station.store.value('device').code;
  await station.tokens.keep(await signInAdmin(api, { ...credentials, deviceCode }));
  await dispatch(saveDeviceSettings({ serverUrl }));
  station.engine.networkChanged(true);
  return serverUrl;
};
