/** What an admin sets for everyone on this phone. `priceInclTax` is the company's until set. */
export const DEVICE_DEFAULTS = {
  fieldOrder: ['meter', 'amount', 'qty', 'customer', 'payment'],
  syncMode: 'perInvoice',
  printerKind: 'system',
  paperMm: 80,
  autoPrint: false,
};

export const USER_DEFAULTS = { digits: 'latin' };

export const SETTING_CHOICES = {
  digits: ['latin', 'arabic'],
  syncMode: ['perInvoice', 'endOfShift'],
  printerKind: ['system', 'pdf'],
  paperMm: [58, 80],
};
