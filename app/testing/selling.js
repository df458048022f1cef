/** From Home to the receipt, as a user who may sell in Ahmed's name but is not him. */
export async function openShiftAndSell(phone, litres) {
  await phone.tap('Open a shift');
  await phone.field('Opening reading 1A');
  await phone.choose('Ahmed Al-Harbi');
  await phone.tap('Open shift');
  await phone.open('NewSale');
  await phone.choose('1A · Petrol 95');
  await phone.fill('Litres', litres);
  await phone.tap('Save');
  await phone.at('Receipt');
}
