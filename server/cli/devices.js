import { timestamp } from '#core/time.js';
import { commit } from '../db/commit.js';
import { listDevices, revokeDevice } from '../devices/devices.js';
import { databaseCommand, printTable, withDatabase } from './command.js';

const rowOf = (device) => ({
  Code: device.code,
  'Set up': device.registeredAt.slice(0, 10),
  'Last sign-in': device.lastSignInAt?.slice(0, 10),
  State: device.revokedAt ? 'revoked' : 'active',
  Name: device.name,
});

async function list(db) {
  const devices = await listDevices(db);
  if (devices.length > 0) printTable(devices.map(rowOf));
  else console.log('No phone has been set up yet.');
}

async function revoke(db, typed) {
  const code = typed.toUpperCase();
  await commit(db, (trx) => revokeDevice(trx, code, timestamp(Date.now())));
  console.log(`Revoked ${code}. The server now refuses its sign-ins and its tokens.`);
}

export function addDeviceCommands(program) {
  const devices = program.command('devices').description('list the phones, or revoke a lost one');
  databaseCommand(devices, 'list', 'list the phones with their codes').action(withDatabase(list));
  databaseCommand(devices, 'revoke <code>', 'shut out a lost phone for good').action(
    withDatabase(revoke),
  );
}
