import { readSecret, writeSecret } from './secrets';

const KEY = 'deviceCode';

export async function claimDevice(store, device) {
  await writeSecret(KEY, device.code);
  await store.commit((tx) => tx.set('device', device));
}

/**
 * Moving to a new phone copies the app's files but not its secure store. Two phones with one code
 * would issue the same invoice numbers, so the copy keeps its records and goes through Setup.
 */
export async function dropCopiedDevice(store) {
  const device = store.value('device');
  if (device && device.code !== (await readSecret(KEY))) {
    await store.commit((tx) => tx.set('device', undefined));
  }
}
