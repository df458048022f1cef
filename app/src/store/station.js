import { openStore } from '@fuel-station/core/store/store.js';
import { createSyncEngine } from '@fuel-station/core/sync/engine.js';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import { apiAt } from '../services/api';
import { dropCopiedDevice } from '../services/deviceClaim';
import { watchForeground, watchNetwork } from '../services/lifecycle';
import { openOfflineSignIn } from '../services/offlineSignIn';
import { openStorage } from '../services/storage';
import { timers } from '../services/timers';
import { openTokens } from '../services/tokens';
import { contextSlice } from './context';
import { queueChanged, queueSlice, summariseQueue } from './queue';
import saleForms from './saleForms';
import { sessionSlice } from './session';
import { settingsSlice } from './settings';
import { endSession } from './signIn';

function sessionsOn({ offline, tokens, redux }) {
  const { session } = redux.getState();
  const isAway = (user) => session.expired || user.id !== session.user?.id;
  // A signed-in user with no token is listed too, so that the server's 401 leads to Sign-in.
  return sortBy(offline.users(), isAway)
    .map((user) => ({ user, token: tokens.of(user) }))
    .filter(({ user, token }) => token || !isAway(user));
}

/** Opens all that lasts as long as the app does. Thunks get it as their third argument. */
export async function openStation(settings) {
  const now = () => Date.now();
  const device = () => station.redux.getState().settings.device;
  const store = await openStore({ ...(await openStorage()), now });
  await dropCopiedDevice(store);
  const offline = await openOfflineSignIn(now);
  const tokens = await openTokens(offline.users());
  const api = apiAt(() => device().serverUrl);
  const engine = createSyncEngine({
    store,
    api,
    now,
    timers,
    getMode: () => device().syncMode,
    getSessions: () => sessionsOn(station),
    onUnauthorized: (user, error) => station.redux.dispatch(endSession(user, error)),
  });

  const station = { now, store, offline, tokens, api, engine };
  station.redux = configureStore({
    reducer: combineSlices(sessionSlice, contextSlice, settingsSlice, queueSlice, { saleForms }),
    preloadedState: { settings, queue: summariseQueue(station) },
    middleware: (defaults) => defaults({ thunk: { extraArgument: station } }),
  });
  return station;
}

/** Syncs while the app is in the foreground, until the function that it returns is called. */
export function keepSyncing(station) {
  const { store, engine, redux } = station;
  const report = () => redux.dispatch(queueChanged(summariseQueue(station)));
  const stops = [
    store.subscribe(report),
    engine.subscribe(report),
    watchNetwork(engine.networkChanged),
    watchForeground((isActive) => (isActive ? engine.start() : engine.stop())),
    engine.stop,
  ];
  engine.start();
  return () => stops.forEach((stop) => stop());
}
