import { DAY_MS } from '@fuel-station/core/time.js';

export const MASTER_STALE_AFTER_MS = DAY_MS;

export const MAX_DEVICE_NAME_LENGTH = 60;

export const OFFLINE_SIGN_IN = {
  // A quarter of a second on Hermes. The secret from the secure store makes up for more rounds.
  hashRounds: 2000,
  serverPatienceMs: 4000,
  freeTries: 5,
  firstPauseMs: 30_000,
  longestPauseMs: 15 * 60_000,
};
