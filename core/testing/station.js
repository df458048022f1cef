import mapValues from 'lodash/mapValues.js';
import { indexMaster } from '../master.js';
import { MASTER_SCHEMAS } from '../records/master.js';

const meter = (id, pointId, productId, label) => ({
  id,
  pointId,
  productId,
  label,
  lastReading: 1000,
  maxReading: 1_000_000,
});

const year = (companyId, number, closed = false) => ({
  id: `${companyId}-${number}`,
  companyId,
  start: `${number}-01-01`,
  end: `${number}-12-31`,
  closed,
});

const rows = {
  companies: [
    {
      id: 'sa',
      code: 'SA',
      nameEn: 'Najd Fuel',
      nameAr: 'وقود نجد',
      baseCurrencyId: 'sar',
      vatNumber: '310122393500003',
      address: 'طريق الملك فهد، الرياض',
    },
    { id: 'kw', code: 'KW', nameEn: 'Gulf Fuel', nameAr: 'وقود الخليج', baseCurrencyId: 'kwd' },
  ],
  branches: [
    { id: 'north', companyId: 'sa', name: 'North', nameAr: 'الشمال', timeZone: 'Asia/Riyadh' },
    { id: 'south', companyId: 'sa', name: 'South', nameAr: 'الجنوب', timeZone: 'Asia/Riyadh' },
    { id: 'salmiya', companyId: 'kw', name: 'Salmiya', timeZone: 'Asia/Kuwait' },
  ],
  fiscalYears: [year('sa', 2026, true), year('sa', 2027), year('kw', 2027)],
  points: [
    { id: 'p1', branchId: 'north', name: 'Island 1', nameAr: 'الجزيرة 1' },
    { id: 'p2', branchId: 'north', name: 'Island 2', nameAr: 'الجزيرة 2' },
    { id: 'p3', branchId: 'south', name: 'Island 1' },
    { id: 'p4', branchId: 'salmiya', name: 'Island 1' },
  ],
  products: [
    {
      id: '91',
      companyId: 'sa',
      name: 'Petrol 91',
      nameAr: 'بنزين 91',
      price: 2.33,
      taxRate: 0.15,
    },
    { id: 'diesel', companyId: 'sa', name: 'Diesel', nameAr: 'ديزل', price: 1.66, taxRate: 0.15 },
    { id: 'super', companyId: 'kw', name: 'Super', price: 0.105, taxRate: 0 },
  ],
  meters: [
    meter('m1', 'p1', '91', '1A'),
    meter('m2', 'p1', 'diesel', '1B'),
    meter('m3', 'p2', '91', '2A'),
    meter('m4', 'p3', '91', '1A'),
    meter('m5', 'p4', 'super', '1A'),
  ],
  currencies: [
    { id: 'sar', companyId: 'sa', code: 'SAR', rate: 1 },
    { id: 'usd', companyId: 'sa', code: 'USD', rate: 3.75 },
    { id: 'kwd', companyId: 'kw', code: 'KWD', rate: 1, decimals: 3 },
  ],
  paymentMethods: [
    { id: 'cash', kind: 'cash', name: 'Cash', nameAr: 'نقدي' },
    { id: 'network', kind: 'network', name: 'Card', nameAr: 'شبكة' },
    { id: 'credit', kind: 'credit', name: 'Credit', nameAr: 'آجل' },
    { id: 'coupon', kind: 'coupon', name: 'Coupon', nameAr: 'كوبون' },
  ],
  customers: [
    { id: 'c1', companyId: 'sa', name: 'Desert Haulage', creditLimit: 5000, balance: 4000 },
    { id: 'c2', companyId: 'sa', name: '<b>A&B</b>' },
  ],
  employees: [
    { id: 'e1', branchId: 'north', name: 'Ahmed', nameAr: 'أحمد' },
    { id: 'e2', branchId: 'north', name: 'Bilal', nameAr: 'بلال' },
    { id: 'e3', branchId: 'north', name: 'Kareem', nameAr: 'كريم' },
    { id: 'e4', branchId: 'south', name: 'Dawood' },
    { id: 'e5', branchId: 'salmiya', name: 'Essa' },
  ],
};

/** A small chain for tests. Point `p2` has a single meter, `m3`, at 2.33 a litre. */
export const masterTables = mapValues(rows, (table, name) =>
  table.map((row) => MASTER_SCHEMAS[name].parse(row)),
);

export const master = indexMaster(masterTables);

const user = (username, role, allowedBranchIds, employeeId) => ({
  id: username,
  username,
  role,
  allowedBranchIds,
  employeeId,
});

export const users = {
  cashier: user('cashier', 'cashier', ['north'], 'e1'),
  cashier2: user('cashier2', 'cashier', ['north'], 'e2'),
  supervisor: user('supervisor', 'supervisor', ['north', 'salmiya'], 'e3'),
  supervisor2: user('supervisor2', 'supervisor', ['north']),
  outsider: user('outsider', 'supervisor', ['south'], 'e4'),
  manager: user('manager', 'manager', ['north', 'south', 'salmiya']),
  admin: user('admin', 'admin', []),
};

/** 06:00 in Riyadh on a day of the open fiscal year. */
export const MORNING_MS = Date.parse('2027-01-05T03:00:00Z');
