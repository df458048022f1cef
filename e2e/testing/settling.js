// Each of these acts on the Settlement screen.

export const drawerLabel = (phone, code = 'SAR') => `${phone.t('settlement.cash.counted')} ${code}`;

export const takeMeterSales = (phone) => phone.tap(phone.t('settlement.gap.fixes.meterSales'));

/** Waits for the dark bar to show a `shortage`, a `surplus` or that it is `balanced`. */
export const seeResult = (phone, verdict, amount) =>
  phone.see(phone.locale.moneyIn(amount), phone.group(phone.t(`slip.${verdict}`)));

export async function post(phone) {
  await phone.tap(phone.t('settlement.post'));
  await phone.group(phone.t('settlement.states.posted')).waitFor();
}
