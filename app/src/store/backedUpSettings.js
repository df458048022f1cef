import isEqual from 'lodash/isEqual';
import isPlainObject from 'lodash/isPlainObject';
import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';
import { DEVICE_DEFAULTS, SETTING_CHOICES } from '../config/settings';
import { saveSettings } from './settings';

const SWITCHES = ['autoPrint', 'priceInclTax'];

// The server's address and the language are not among these: they stay as the phone has them.
function isBackedUp(value, setting) {
  if (setting === 'fieldOrder')
    return Array.isArray(value) && isEqual(sortBy(value), sortBy(DEVICE_DEFAULTS.fieldOrder));
  if (SWITCHES.includes(setting)) return typeof value === 'boolean';
  return Object.hasOwn(SETTING_CHOICES, setting) && SETTING_CHOICES[setting].includes(value);
}

/** The settings that go into a backup, and the only ones that are taken from one. */
export const backedUpSettings = ({ device, users } = {}) => ({
  device: pickBy(device, isBackedUp),
  users: pickBy(users, isPlainObject),
});

export function restoreSettings(settings) {
  const restored = backedUpSettings(settings);
  return saveSettings(({ device, users }) => ({
    device: { ...device, ...restored.device },
    users: { ...users, ...restored.users },
  }));
}
