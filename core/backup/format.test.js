import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import noop from 'lodash/noop.js';
import range from 'lodash/range.js';
import { createDice } from '../sample/dice.js';
import { createDisk } from '../testing/disk.js';
import { putSheet, sampleHistory } from '../testing/history.js';
import { createTestPhone, openAt, sell } from '../testing/phone.js';
import { users } from '../testing/station.js';
import { createBackup, keptBackups } from './create.js';
import { previewRestore } from './restore.js';
import { backUp, preview } from './testing/backups.js';

const sha256 = (lines) => createHash('sha256').update(lines.join('')).digest('hex');

/** The backup with a change, under a checksum that matches. */
function forged(text, from, to) {
  const lines = text.replaceAll(from, to).split('\n').slice(0, -2);
  return `${lines.join('\n')}\n],"checksum":"${sha256(lines)}"}`;
}

const phone = await createTestPhone();
const invoice = await sell(phone, await openAt(phone), { qty: '10' });
const text = await backUp(phone, { settings: { paperMm: 58 } });
const newPhone = await createTestPhone({ code: 'D09' });

test('a backup is JSON with every table and a SHA-256, and without the device or its counter', () => {
  const { sheets, checksum, ...head } = JSON.parse(text);
  assert.deepEqual(Object.keys(head), [
    'format',
    'schemaVersion',
    'createdAt',
    'settings',
    'master',
  ]);
  assert.deepEqual(sheets, [{ ...phone.store.sheet(invoice.shiftId), queue: phone.store.queue() }]);
  assert.equal(checksum, sha256(text.split('\n').slice(0, -2)));
  assert.equal(keptBackups(phone.store)[0].checksum, checksum);
});

test('only an admin makes or reads one', async () => {
  await assert.rejects(createBackup(phone, { folder: createDisk().files }), {
    code: 'notPermitted',
  });
  await assert.rejects(previewRestore(phone, {}, noop), { code: 'notPermitted' });
});

test('a full disk is said, and leaves the last whole backup and no half of a new one', async () => {
  const disk = createDisk();
  await backUp(phone, { folder: disk.files });
  const before = await disk.files.list();
  await assert.rejects(backUp(phone, { folder: disk.files, onProgress: () => disk.fill() }), {
    code: 'writeFailed',
  });
  assert.deepEqual(await disk.files.list(), before);
});

const ON_ITS_WAY = {
  'a byte-order mark': (whole) => `\uFEFF${whole}`,
  'Windows line ends': (whole) => whole.replaceAll('\n', '\r\n'),
  'old Mac line ends': (whole) => whole.replaceAll('\n', '\r'),
  'no last line end': (whole) => whole.trimEnd(),
  'blank lines and spaces': (whole) => `\n${whole.replaceAll('\n', ' \n\n')}`,
};

test('a backup of many pieces still reads after the changes of a journey', async () => {
  const source = await createTestPhone();
  for (const sheet of sampleHistory({ shifts: 2, invoiceCount: 150 }))
    await putSheet(source.store, sheet);
  const whole = await backUp(source);
  for (const [change, apply] of Object.entries(ON_ITS_WAY)) {
    assert.equal((await preview(newPhone, apply(whole))).counts.invoices, 300, change);
  }
});

const REFUSED = [
  ['an empty file', '', 'backupForeign'],
  ['a picture', Buffer.from([0x89, 0x50, 0x4e, 0x47, 0xff, 0x00]), 'backupForeign'],
  ['other JSON', '{"schemaVersion":1,"sheets":[]}', 'backupForeign'],
  ['a newer schema', text.replace('"schemaVersion":1', '"schemaVersion":2'), 'backupNewer'],
  ['a changed figure', text.replace('"23.30"', '"13.30"'), 'backupDamaged'],
  ['a file saved by a JSON editor', JSON.stringify(JSON.parse(text), null, 2), 'backupDamaged'],
  ['two backups in one file', text + text, 'backupDamaged'],
  ['half a file', text.slice(0, text.length >> 1), 'backupIncomplete'],
  ['another business', forged(text, /"(sa|kw)"/g, '"other-$1"'), 'backupOfOtherBusiness'],
  ['a forged total', forged(text, '"23.30"', '"a lot"'), 'backupInvalid'],
  ['a forged shift id', forged(text, invoice.shiftId, '../state'), 'backupInvalid'],
  ['forged text that is no JSON', forged(text, '"queue":', ''), 'backupDamaged'],
];

for (const [what, content, code] of REFUSED) {
  test(`${what} is refused as ${code}`, () => assert.rejects(preview(newPhone, content), { code }));
}

test('an oversize file is refused unread', async () => {
  const file = { size: 1_000_000_001, read: assert.fail };
  await assert.rejects(previewRestore({ ...newPhone, user: users.admin }, file, noop), {
    code: 'backupTooLarge',
  });
});

test('any harm to the bytes gives the same preview or a refusal that names a cause', async () => {
  const shownFor = async (content) => ({ ...(await preview(newPhone, content)), file: undefined });
  const expected = await shownFor(text);
  const bytes = Buffer.from(text);
  for (const seed of range(500)) {
    const dice = createDice(seed);
    const start = dice.pick([
      dice.between(0, bytes.length),
      dice.between(0, 60),
      bytes.length - dice.between(0, 90),
    ]);
    const put = Buffer.from(dice.pick(['', '\n', '\r', ' ', [dice.between(0, 255)]]));
    const rest = bytes.subarray(start + dice.pick([0, 1, 1, 300, bytes.length]));
    await shownFor(Buffer.concat([bytes.subarray(0, start), put, rest])).then(
      (shown) => assert.deepEqual(shown, expected, `seed ${seed}`),
      (error) => assert.match(error.code, /^backup/, `seed ${seed}`),
    );
  }
});
