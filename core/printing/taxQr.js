import { strToU8 } from 'fflate';

const MAX_VALUE_BYTES = 127;

/** A value's bytes, shortened by whole characters to what one length byte can announce. */
function fitted(text) {
  const characters = [...text];
  while (strToU8(characters.join('')).length > MAX_VALUE_BYTES) characters.pop();
  return strToU8(characters.join(''));
}

/** The text of the QR code on a Saudi simplified tax invoice: five tagged values, in Base64. */
export function taxQrText({ seller, vatNumber, issuedAt, total, tax }) {
  const toTheSecond = issuedAt.replace(/\.\d+Z$/, 'Z');
  const bytes = [seller, vatNumber, toTheSecond, total, tax]
    .map(fitted)
    .flatMap((value, index) => [index + 1, value.length, ...value]);
  return btoa(String.fromCharCode(...bytes));
}
