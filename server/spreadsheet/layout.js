import lowerCase from 'lodash/lowerCase.js';
import * as cell from './cells.js';

const column = (field, kind, header, headerAr, ...otherHeaders) => ({
  field,
  kind,
  header,
  headerAr,
  headers: [header, headerAr, field, ...otherHeaders],
});

export const ID = column('id', cell.code, 'Id', 'المعرف');

const name = column('name', cell.text, 'Name', 'الاسم', 'English name');
const nameAr = column('nameAr', cell.text, 'Arabic name', 'الاسم بالعربية', 'الاسم العربي');
const company = column('companyId', cell.reference('companies'), 'Company', 'الشركة');
const branch = column('branchId', cell.reference('branches'), 'Branch', 'الفرع');

/** Records and phones rely on such a value, so it stays once a phone has been set up. */
const permanent = (described) => ({ ...described, isPermanent: true });

const ACCOUNTS_IN_ARABIC = {
  safe: 'الخزينة',
  employeeCash: 'نقد الموظفين',
  cardClearing: 'الشبكة',
  coupons: 'الكوبونات',
  customers: 'العملاء',
  employeeDues: 'ذمم الموظفين',
  tax: 'الضريبة',
  sales: 'المبيعات',
  otherIncome: 'الإيرادات الأخرى',
  expenses: 'المصروفات',
  shortages: 'العجز',
  rounding: 'التقريب',
  exchange: 'فروق العملة',
};

const accounts = Object.entries(ACCOUNTS_IN_ARABIC).map(([job, arabic]) =>
  column(`accounts.${job}`, cell.code, `Account: ${lowerCase(job)}`, `حساب ${arabic}`),
);

const sheet = (table, title, titleAr, columns) => ({
  table,
  title,
  titleAr,
  columns: [ID, ...columns, column('removed', cell.yesNo, 'Removed', 'محذوف')],
});

/** A sheet for each master table. Those with amounts come after companies and currencies. */
export const LAYOUTS = [
  sheet('companies', 'Companies', 'الشركات', [
    column('code', cell.code, 'Code', 'الرمز'),
    column('nameEn', cell.text, ...name.headers),
    nameAr,
    permanent(
      column('baseCurrencyId', cell.reference('currencies'), 'Base currency', 'العملة الأساسية'),
    ),
    column('priceInclTax', cell.yesNo, 'Prices include tax', 'الأسعار شاملة الضريبة'),
    column('vatNumber', cell.code, 'VAT number', 'الرقم الضريبي'),
    column('address', cell.text, 'Address', 'العنوان'),
    ...accounts,
  ]),
  sheet('currencies', 'Currencies', 'العملات', [
    permanent(company),
    permanent(column('code', cell.currencyCode, 'Code', 'الرمز')),
    column('rate', cell.rate, 'Rate', 'سعر الصرف'),
    permanent(column('decimals', cell.count, 'Decimals', 'الخانات العشرية')),
  ]),
  sheet('fiscalYears', 'Fiscal years', 'السنوات المالية', [
    permanent(company),
    column('start', cell.date, 'Start', 'البداية'),
    column('end', cell.date, 'End', 'النهاية'),
    column('closed', cell.yesNo, 'Closed', 'مقفلة', 'مغلقة'),
  ]),
  sheet('branches', 'Branches', 'الفروع', [
    permanent(company),
    name,
    nameAr,
    column('timeZone', cell.timeZone, 'Time zone', 'المنطقة الزمنية'),
    column('readingLimit', cell.litres, 'Reading limit', 'حد القراءة'),
  ]),
  sheet('points', 'Points', 'نقاط البيع', [permanent(branch), name, nameAr]),
  sheet('products', 'Products', 'المنتجات', [
    permanent(company),
    name,
    nameAr,
    column('price', cell.price, 'Price', 'السعر'),
    column('taxRate', cell.percentage, 'Tax rate', 'نسبة الضريبة'),
  ]),
  sheet('meters', 'Meters', 'العدادات', [
    permanent(column('pointId', cell.reference('points'), 'Point', 'نقطة البيع')),
    column('productId', cell.reference('products'), 'Product', 'المنتج'),
    column('label', cell.text, 'Label', 'التسمية'),
    column('lastReading', cell.litres, 'Last reading', 'آخر قراءة'),
    column('maxReading', cell.litres, 'Max reading', 'أقصى قراءة'),
  ]),
  sheet('paymentMethods', 'Payment methods', 'طرق الدفع', [
    permanent(column('kind', cell.saleType, 'Kind', 'النوع')),
    name,
    nameAr,
  ]),
  sheet('employees', 'Employees', 'الموظفون', [branch, name, nameAr]),
  sheet('customers', 'Customers', 'العملاء', [
    permanent(company),
    name,
    nameAr,
    column('creditLimit', cell.amount, 'Credit limit', 'حد الائتمان'),
    column('balance', cell.signedAmount, 'Balance', 'الرصيد'),
    column('creditSales', cell.signedAmount, 'Credit sales included', 'المبيعات الآجلة المحتسبة'),
  ]),
];
