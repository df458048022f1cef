import { z } from 'zod';
import * as field from './fields.js';

/** The journal's accounts by their job, with the codes that a new company starts from. */
export const DEFAULT_ACCOUNTS = {
  safe: '1010',
  employeeCash: '1020',
  cardClearing: '1030',
  coupons: '1040',
  customers: '1100',
  employeeDues: '1200',
  tax: '2100',
  sales: '4000',
  otherIncome: '4900',
  expenses: '5000',
  shortages: '5100',
  rounding: '5900',
  exchange: '5910',
};

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const accounts = z.object(
  Object.fromEntries(
    Object.entries(DEFAULT_ACCOUNTS).map(([job, code]) => [job, field.code.default(code)]),
  ),
);

const row = (fields) => z.object({ id: field.code, ...fields });
const namedRow = (fields) => row({ name: field.name, nameAr: field.name.optional(), ...fields });

export const MASTER_SCHEMAS = {
  companies: row({
    code: field.code,
    nameEn: field.name,
    nameAr: field.name,
    baseCurrencyId: field.code,
    priceInclTax: z.boolean().default(true),
    vatNumber: field.code.optional(),
    address: field.name.optional(),
    accounts: accounts.prefault({}),
  }),
  branches: namedRow({
    companyId: field.code,
    timeZone: field.code.refine(isTimeZone, 'expected a time zone such as Asia/Riyadh'),
    // A reading of more litres than this is challenged as a likely typo.
    readingLimit: field.meterMaximum.prefault('20000'),
  }),
  fiscalYears: row({
    companyId: field.code,
    start: field.date,
    end: field.date,
    closed: z.boolean().default(false),
  }),
  points: namedRow({ branchId: field.code }),
  products: namedRow({
    companyId: field.code,
    unit: z.literal('L').default('L'),
    price: field.price,
    taxRate: field.taxRate,
  }),
  meters: row({
    pointId: field.code,
    productId: field.code,
    label: field.name,
    lastReading: field.meterValue,
    maxReading: field.meterMaximum,
    // Kept by the server: the reading that closed at `lastReading`, and when it began.
    lastReadingId: field.uuid.optional(),
    lastReadingAt: field.instant.optional(),
  }),
  currencies: row({
    companyId: field.code,
    code: z.string().regex(/^[A-Z]{3}$/, 'expected three capital letters such as SAR'),
    rate: field.rate,
    decimals: z.literal([0, 2, 3]).default(2),
  }),
  paymentMethods: namedRow({ kind: z.enum(field.SALE_TYPES) }),
  customers: namedRow({
    companyId: field.code,
    creditLimit: field.unsignedAmount.optional(),
    balance: field.amount.default('0'),
  }),
  employees: namedRow({ branchId: field.code }),
};
