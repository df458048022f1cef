import { decimal, greatest, litres } from '#core/money.js';
import { closeShift } from '#core/phone/closeShift.js';
import { canReverse, canVoid, reverseInvoice, voidInvoice } from '#core/phone/corrections.js';
import { openShift, openShiftAt } from '#core/phone/openShift.js';
import { masterOf } from '#core/phone/phone.js';
import { addTestLitres, correctReading } from '#core/phone/readings.js';
import { postSettlement } from '#core/phone/settle.js';
import { signOff } from '#core/phone/signOff.js';
import { changePrice, handOverMeters } from '#core/phone/stretches.js';
import { isOpen } from '#core/records/sheet.js';
import {
  BLANK_FORM,
  reviewCount,
  revisionForm,
  withGap,
  withMeterSales,
} from '#core/settlement/count.js';
import { move, viewOf } from '#core/settlement/testing/counts.js';
import { isRunning, meteredQty } from '#core/shifts/meters.js';
import { exportShift, takeHandOver } from '#core/sync/handOver.js';
import { pay, sell } from '#core/testing/phone.js';

// What people do. Each acts on what their own phone shows, and reads the meters as they truly are.

const POINT_IDS = ['p1', 'p1', 'p2'];
const TEAM = ['e1', 'e2', 'e3'];
const WAYS_TO_PAY = [
  {},
  {},
  { methodId: 'network' },
  { methodId: 'credit', customerId: 'c1' },
  { payments: [pay('cash', '50', 'usd')] },
  { payments: [pay('coupon', '200')] },
];

export function pump({ meters }, meterId, qty) {
  meters[meterId] = litres(decimal(meters[meterId]).plus(qty));
}

const trueClosings = ({ meters }, { readings }) =>
  Object.fromEntries(readings.map(({ id, meterId }) => [id, { closing: meters[meterId] }]));

/** Takes uninvoiced litres as meter sales, accepts any other gap, and counts a little over or short. */
export async function settleEmployee({ dice }, phone, shift, employeeId, countsAgain = false) {
  const { employee, statement, settlement, state } = await viewOf(phone, shift, employeeId);
  if (state === 'nothingToSettle' || (state === 'posted' && !countsAgain)) return undefined;
  const blank = { ...(settlement ? revisionForm(settlement) : BLANK_FORM), gaps: {}, drawers: {} };
  const form = employee.lines
    .filter(({ flagged, gapQty }) => flagged && gapQty.startsWith('-'))
    .reduce(
      (next, line) => withGap(next, line, { outcome: 'accepted', reason: 'sold after closing' }),
      withMeterSales(blank, employee),
    );
  const { figures } = reviewCount(employee, form, {
    master: masterOf(phone.store),
    base: statement.base,
  });
  const drawers = figures.currencies.map(({ currencyId, due }) => [
    currencyId,
    { amount: greatest(decimal(due).plus(dice.between(-3, 3)), 0).toFixed() },
  ]);
  return postSettlement(phone, shift.id, employeeId, {
    ...form,
    drawers: Object.fromEntries(drawers),
    reason: 'counted again',
  });
}

/** An act in the shift that is open at some point. Where the phone shows none, it opens one. */
const atThePumps = (act) => async (world, phone) => {
  const { dice } = world;
  const pointId = dice.pick(POINT_IDS);
  const shift =
    openShiftAt(phone.store, pointId) ??
    (await openShift(phone, { pointId, employeeIds: [dice.pick(TEAM)] }));
  const sheet = phone.store.sheet(shift.id);
  const reading = dice.pick(sheet.readings.filter(isRunning));
  if (reading) await act(world, phone, { sheet, shift, reading });
};

/** An act in one of the latest shifts that have ended. */
const inTheOffice = (act) => async (world, phone) => {
  const shift = world.dice.pick(
    phone.store
      .shifts()
      .filter((one) => !isOpen(one))
      .slice(0, 3),
  );
  if (shift) await act(world, phone, { shift, sheet: await phone.store.loadSheet(shift.id) });
};

export const ANYONE = {
  sell: atThePumps(async (world, phone, { shift, reading: { meterId } }) => {
    const { dice } = world;
    const typed = dice.pick([
      { qty: `${dice.between(5, 60)}` },
      { amount: `${dice.between(10, 150)}` },
    ]);
    const { employeeId } = phone.user;
    const invoice = await sell(phone, shift, {
      meterId,
      employeeId,
      ...typed,
      ...dice.pick(WAYS_TO_PAY),
    });
    pump(world, meterId, invoice.qty);
    world.receipts.set(invoice.id, invoice);
  }),
  sellWithoutInvoice: atThePumps((world, _, { reading }) =>
    pump(world, reading.meterId, world.dice.between(5, 200)),
  ),
  signOff: atThePumps((_, phone, { shift }) => signOff(phone, shift.id)),
  async handOverFile({ dice, phones }, phone) {
    const shift = dice.pick(phone.store.shifts().slice(0, 3));
    if (shift) await takeHandOver(dice.pick(phones), (await exportShift(phone, shift.id)).bytes);
  },
};

export const SUPERVISOR = {
  close: atThePumps((world, phone, { sheet, shift }) =>
    closeShift(phone, shift.id, { closings: trueClosings(world, sheet) }),
  ),
  moveCash: atThePumps(({ dice }, phone, { shift }) =>
    move(phone, shift, dice.pick(['float', 'drop', 'expense']), `${dice.between(5, 50)}`),
  ),
  testMeter: atThePumps(async (world, phone, { shift, reading }) => {
    pump(world, reading.meterId, 5);
    await addTestLitres(phone, shift.id, { readingId: reading.id, qty: '5' });
  }),
  handOverMeter: atThePumps((world, phone, { sheet, shift, reading }) =>
    handOverMeters(phone, shift.id, {
      readingIds: [reading.id],
      employeeId: world.dice.pick(TEAM.filter((id) => id !== reading.employeeId)),
      closings: trueClosings(world, sheet),
    }),
  ),
  changePrice: atThePumps((world, phone, { sheet, shift, reading: { productId } }) => {
    const price = `2.${world.dice.between(10, 60)}`;
    return changePrice(phone, shift.id, { productId, price, closings: trueClosings(world, sheet) });
  }),
  undoSale: atThePumps(async ({ dice, receipts }, phone, { sheet, shift }) => {
    const invoice = dice.pick(sheet.invoices.filter((one) => canReverse(sheet, one)));
    if (!invoice) return;
    const form = { invoiceId: invoice.id, reason: 'wrong meter' };
    if (!canVoid(phone.store, sheet, invoice))
      return void (await reverseInvoice(phone, shift.id, form));
    // If the power goes during the write, the sale may or may not have been voided.
    receipts.set(invoice.id, { ...invoice, state: undefined });
    receipts.set(invoice.id, await voidInvoice(phone, shift.id, form));
  }),
  settle: inTheOffice(async (world, phone, { shift, sheet }) => {
    for (const { employeeId } of sheet.readings) {
      await settleEmployee(world, phone, shift, employeeId, world.dice.chance(0.1));
    }
  }),
  correctClosing: inTheOffice(async ({ dice }, phone, { shift, sheet }) => {
    const reading = dice.pick(
      sheet.readings.filter((one) => !isRunning(one) && meteredQty(one) > 20),
    );
    if (!reading) return;
    const closing = litres(decimal(reading.closing).minus(dice.between(1, 10)));
    await correctReading(phone, shift.id, { readingId: reading.id, closing, reason: 'misread' });
  }),
};
