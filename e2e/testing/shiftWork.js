import { nameOf } from '#core/master.js';

const METERS = ['1A', '1B', '1C', '2A', '2B', '2C'];

/** The label of a field that stands once a meter. */
export const onMeter = (phone, key, meter) => `${phone.t(key)} ${phone.locale.code(meter)}`;

export const meterChoice = (phone, meter, role = 'radio') =>
  phone.page.getByRole(role, { name: new RegExp(`^\\p{Cf}*${meter}\\b`, 'u') });

/** Gives a function from a master row's English name to its name in the phone's language. */
export async function namesFor(phone, server) {
  const rows = Object.values(await server.get('/master'))
    .filter(Array.isArray)
    .flat();
  return (name) =>
    nameOf(
      rows.find((row) => row.name === name),
      phone.locale.language,
    );
}

/** From anywhere to Home. Names are as the screen shows them, and `openings` go by meter. */
export async function openShift(phone, { point, team = [], openings = {} } = {}) {
  await phone.open('Shifts');
  const name = phone.t('shift.openAt', { point: point ?? '' });
  await phone.page.getByRole('button', { name }).first().click();
  for (const employee of team) await phone.choose(employee);
  for (const [meter, opening] of Object.entries(openings)) {
    await phone.fill(onMeter(phone, 'shift.opening', meter), opening);
    await phone.fill(onMeter(phone, 'common.reason', meter), 'As the meter shows');
  }
  await phone.tap(phone.t('shift.open'));
  await phone.find('button', phone.t('home.switchContext')).waitFor();
}

/** From anywhere to the first open shift's screen. */
export async function showShift(phone) {
  await phone.open('Shifts');
  await phone
    .text(phone.t('common.shiftStates.open'), phone.page.getByRole('button'))
    .first()
    .click();
  await phone.at(phone.t('common.shift'));
}

/** On the Shift screen. */
export async function moveCash(phone, kind, amount, { note, employee } = {}) {
  await phone.tap(phone.t(`shift.movements.${kind}`));
  if (employee) await phone.select(phone.t('common.employee'), employee);
  await phone.fill(phone.t('common.amount'), amount);
  if (note) await phone.fill(phone.t('common.note'), note);
  await phone.tap(phone.t('common.save'));
  await phone.at(phone.t('common.shift'));
}

/** On the Shift screen. */
export async function testMeter(phone, meter, qty) {
  await phone.tap(phone.t('shift.events.TestLitres'));
  await meterChoice(phone, meter).click();
  await phone.fill(phone.t('common.qty'), qty);
  await phone.tap(phone.t('common.save'));
  await phone.at(phone.t('common.shift'));
}

export async function signOff(phone) {
  await showShift(phone);
  await phone.tap(phone.t('shift.signOff'));
  await phone.gone(phone.t('shift.signOff'));
}

/** A meter left out of `closings` stayed at 1000. */
export async function typeClosings(phone, closings) {
  for (const meter of METERS) {
    await phone.fill(onMeter(phone, 'shift.closing', meter), closings[meter] ?? '1000');
  }
}

/** From anywhere to Settlement. */
export async function closeShift(phone, closings = {}) {
  await showShift(phone);
  await phone.tap(phone.t('shift.close'));
  await typeClosings(phone, closings);
  await phone.tap(phone.t('shift.close'));
  await phone.gone(phone.t('shift.closingReadings'));
}
