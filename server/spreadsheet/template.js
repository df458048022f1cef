import { parseTables, USUAL_PAYMENT_METHODS, calendarYear } from '../master/starters.js';

const companyId = 'company';
const branchId = 'main';
const pointId = 'island-1';

/** The smallest station that works, to be typed over. */
export const templateTables = (year) =>
  parseTables({
    companies: [
      {
        id: companyId,
        code: '01',
        nameEn: 'Your company',
        nameAr: 'اسم الشركة',
        baseCurrencyId: 'sar',
      },
    ],
    currencies: [
      { id: 'sar', companyId, code: 'SAR', rate: '1' },
      { id: 'usd', companyId, code: 'USD', rate: '3.75' },
    ],
    fiscalYears: [calendarYear(companyId, year)],
    branches: [
      {
        id: branchId,
        companyId,
        name: 'Main branch',
        nameAr: 'الفرع الرئيسي',
        timeZone: 'Asia/Riyadh',
      },
    ],
    points: [{ id: pointId, branchId, name: 'Island 1', nameAr: 'الجزيرة 1' }],
    products: [
      { id: 'petrol-95', name: 'Petrol 95', nameAr: 'بنزين 95', price: '2.33' },
      { id: 'diesel', name: 'Diesel', nameAr: 'ديزل', price: '1.66' },
    ].map((product) => ({ ...product, companyId, taxRate: '0.15' })),
    meters: [
      { id: 'meter-1a', label: '1A', productId: 'petrol-95' },
      { id: 'meter-1b', label: '1B', productId: 'diesel' },
    ].map((meter) => ({ ...meter, pointId, lastReading: 0, maxReading: 10_000_000 })),
    paymentMethods: USUAL_PAYMENT_METHODS,
    employees: [{ id: 'emp-1', branchId, name: 'First employee', nameAr: 'الموظف الأول' }],
    customers: [
      {
        id: 'cust-1',
        companyId,
        name: 'First customer',
        nameAr: 'العميل الأول',
        creditLimit: 5000,
      },
    ],
  });
