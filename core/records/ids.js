import { v5 } from 'uuid';

const NAMESPACE = '6f1d5c0e-8a53-4b7e-9d26-3c41f0a7b9e2';

// Derived ids make two phones that write the same thing write the same record.
export const derivedId = (...parts) => v5(parts.join(':'), NAMESPACE);

export const settlementIdOf = (shiftId, employeeId) => derivedId('settlement', shiftId, employeeId);

export const signOffIdOf = (shiftId, deviceCode) => derivedId('signOff', shiftId, deviceCode);

export const reversalIdOf = (invoiceId) => derivedId('reversal', invoiceId);

/** The id of a record's nth line. It takes no hashing, since every payment needs one. */
export function lineIdOf(parentId, index) {
  const head = (parseInt(parentId.slice(0, 4), 16) ^ (index + 1)).toString(16).padStart(4, '0');
  return head + parentId.slice(4);
}

export const invoiceNumberOf = (deviceCode, counter) =>
  `${deviceCode}-${String(counter).padStart(4, '0')}`;

/** What tells two numbers apart, however they are typed: `d03-142` is `D03` and 142. */
export function numberParts(number) {
  const [, prefix, digits] = /^([^]*?)[\s-]*(\d*)$/.exec(number);
  return { prefix: prefix.toUpperCase(), counter: Number(digits) };
}
