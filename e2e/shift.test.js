import assert from 'node:assert/strict';
import { browserTest, eventually } from './testing/browserTest.js';
import { typeSale } from './testing/selling.js';
import {
  meterChoice,
  moveCash,
  onMeter,
  openShift,
  showShift,
  typeClosings,
} from './testing/shiftWork.js';

const TEAM = ['Ahmed Al-Harbi'];

async function stretchesOnServer(server) {
  const readings = await server.list('readings');
  const [{ id }] = (await server.get('/master')).meters;
  return readings
    .filter(({ meterId }) => meterId === id)
    .sort((a, b) => a.recordedAt.localeCompare(b.recordedAt))
    .map((one) => `${one.employeeId} ${+one.opening}-${+one.closing || ''} at ${+one.unitPrice}`);
}

async function saveInShift(phone) {
  await phone.tap('Save');
  await phone.at('Shift');
}

browserTest(
  'closing is held up by drafts and by doubtful readings',
  async ({ server, newPhone }) => {
    const phone = await newPhone({ as: 'supervisor' });
    await openShift(phone, { team: TEAM, openings: { '1A': '9999990' } });
    await phone.open('NewSale');
    await typeSale(phone, { qty: '5' });
    await phone.tap('Keep as draft');

    await showShift(phone);
    await phone.tap('Close shift');
    await typeClosings(phone, { '1A': '10', '1B': '', '1C': '900', '2A': '31000' });
    await phone.tap('Close shift');
    await phone.see('Save or void the drafts first (1).', phone.dialog());
    await phone.tap('OK');
    await phone.tap('View the drafts');
    await phone.tap('Void draft');
    await phone.tap('Void draft', phone.dialog());
    await phone.tap('Done');

    await phone.tap('Close shift');
    const challenges = {
      '1A': /rolled over: 20 L/,
      '1B': /Fill in/,
      '1C': /below the opening/,
      '2A': /above the usual/,
    };
    for (const [meter, words] of Object.entries(challenges)) {
      const card = phone.page.getByRole('group', { name: `${meter} · ` });
      assert.match(await card.getByRole('alert').innerText(), words);
    }

    await phone.choose('Meter 1A rolled over');
    await phone.fill(onMeter(phone, 'shift.closing', '1B'), '١٠٠٠');
    await phone.fill(onMeter(phone, 'shift.closing', '1C'), '1000');
    await phone.fill(onMeter(phone, 'shift.whySoMany', '2A'), 'Tankers');
    await phone.see('30,020 L', phone.group('Metered'));
    await phone.tap('Close shift');
    await eventually(async () =>
      assert.deepEqual(await stretchesOnServer(server), ['ahmed 9999990-10 at 2.33']),
    );
  },
);

browserTest(
  'a meter is handed over, repriced, replaced and corrected',
  async ({ server, newPhone }) => {
    const phone = await newPhone({ as: 'supervisor' });
    const read = (meter, value) => phone.fill(onMeter(phone, 'shift.readingNow', meter), value);
    await openShift(phone, { team: TEAM });
    await showShift(phone);

    await phone.tap('Meter handover');
    await phone.tap('Save');
    await phone.see('Choose a meter.');
    await phone.select('Who takes over', 'Yousef Al-Qahtani');
    await meterChoice(phone, '1A', 'checkbox').click();
    await read('1A', '1700');
    await saveInShift(phone);

    await phone.tap('Price change');
    await phone.fill('New price', '2,4');
    await read('1A', '1900');
    await read('2A', '1000');
    await saveInShift(phone);

    await phone.tap('Meter replacement');
    await meterChoice(phone, '1A').click();
    await phone.fill(onMeter(phone, 'shift.oldMeter', '1A'), '1950');
    await phone.fill(phone.t('shift.newMeter'), '3');
    await phone.fill('Reason', 'Stuck');
    await saveInShift(phone);

    await phone.find('button', 'Correct reading 1A').first().click();
    await phone.fill(onMeter(phone, 'shift.closing', '1A'), '1600');
    await phone.fill('Reason', 'Misread');
    await saveInShift(phone);

    await moveCash(phone, 'drop', '500', { employee: 'Yousef Al-Qahtani' });
    await phone.tap('Void: Safe drop, 500.00 SAR');
    await phone.fill('Reason', 'Wrong name');
    await phone.tap('Void');
    await phone.see('Voided');

    await phone.open('NewSale');
    await typeSale(phone, { qty: '10' });
    await phone.see('24.00 SAR', phone.group('Total'));
    await eventually(async () => {
      assert.deepEqual(await stretchesOnServer(server), [
        'ahmed 1000-1600 at 2.33',
        'yousef 1600-1900 at 2.33',
        'yousef 1900-1950 at 2.4',
        'yousef 3- at 2.4',
      ]);
      assert.equal((await server.list('movements'))[0].state, 'voided');
    });
  },
  { freshServer: true },
);
