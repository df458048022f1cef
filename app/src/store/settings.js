import { createSelector, createSlice } from '@reduxjs/toolkit';
import { DEVICE_DEFAULTS, USER_DEFAULTS } from '../config/settings';
import { phoneLanguage } from '../services/language';
import { readPreference, writePreference } from '../services/preferences';

const KEY = 'settings';

/** `device` holds the phone's settings, and `users` each user's own by their id. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { device: DEVICE_DEFAULTS, users: {} },
  reducers: { settingsChanged: (_settings, { payload }) => payload },
});

const { settingsChanged } = settingsSlice.actions;

export async function loadSettings() {
  const { device, users = {} } = await readPreference(KEY);
  return { device: { ...DEVICE_DEFAULTS, language: phoneLanguage(), ...device }, users };
}

export const selectSettings = createSelector(
  [({ settings }) => settings.device, ({ settings, session }) => settings.users[session.user?.id]],
  (device, own) => ({ ...device, ...USER_DEFAULTS, ...own }),
);

/** Shows a change at once, and takes it back if it cannot be saved. */
export const saveSettings = (change) => async (dispatch, getState) => {
  const { settings, session } = getState();
  const changed = { ...settings, ...change(settings, session.user) };
  dispatch(settingsChanged(changed));
  try {
    await writePreference(KEY, changed);
  } catch (error) {
    dispatch(settingsChanged(settings));
    throw error;
  }
};

export const saveDeviceSettings = (changes) =>
  saveSettings(({ device }) => ({ device: { ...device, ...changes } }));

export const saveOwnSettings = (changes) =>
  saveSettings(({ users }, { id }) => ({
    users: { ...users, [id]: { ...users[id], ...changes } },
  }));
