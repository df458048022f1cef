import { fail } from '#core/errors.js';
import { timestamp } from '#core/time.js';
import { revokeTokens } from '../auth/tokens.js';

const findDevice = (db, code) =>
  db.selectFrom('devices').selectAll().where('code', '=', code).executeTakeFirst();

const addDevice = (trx, device, nowMs) =>
  trx
    .insertInto('devices')
    .values({ ...device, registeredAt: timestamp(nowMs) })
    .execute();

export async function advanceDeviceCounter(trx, steps) {
  const { value } = await trx
    .updateTable('counters')
    .set((eb) => ({ value: eb('value', '+', steps) }))
    .where('name', '=', 'device')
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}

/** Gives a phone the code that starts its invoice numbers, and that no other phone ever gets. */
export async function registerDevice(trx, name, nowMs) {
  const code = `D${String(await advanceDeviceCounter(trx, 1)).padStart(2, '0')}`;
  if (await findDevice(trx, code)) return registerDevice(trx, name, nowMs);
  await addDevice(trx, { code, name }, nowMs);
  return { code, name };
}

/** Refuses a revoked phone. An unknown one was set up after the backup now in use, and is noted. */
export async function admitDevice(trx, code, nowMs) {
  const device = await findDevice(trx, code);
  if (!device) await addDevice(trx, { code }, nowMs);
  else if (device.revokedAt) fail('deviceRevoked', { code });
}

export async function revokeDevice(trx, code, revokedAt) {
  if (!(await findDevice(trx, code))) throw new Error(`No phone has the code ${code}.`);
  await trx.updateTable('devices').set({ revokedAt }).where('code', '=', code).execute();
  await revokeTokens(trx, { deviceCode: code });
}

export const listDevices = (db) =>
  db
    .selectFrom('devices')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('tokens')
        .select(eb.fn.max('issuedAt').as('at'))
        .whereRef('deviceCode', '=', 'devices.code')
        .as('lastSignInAt'),
    )
    .orderBy('registeredAt')
    .orderBy('code')
    .execute();
