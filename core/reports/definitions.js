import { SALE_TYPES } from '../records/fields.js';
import { breaks, firstAndLast, litresPumpedAndSold, meterValues, ofSettled } from './meterFacts.js';
import { eachSale, SALE_SUMS, salesByMeter, takings } from './saleFacts.js';
import {
  differences,
  eachSettlement,
  settled,
  settledCash,
  settledLitres,
  settledSaleTypes,
} from './settlementFacts.js';

// A report is its four headline `figures` and its `tables`, the first of which is its `rows`.
// A table takes its `facts` from each shift and adds up their `sums`, in a row for each value of
// `by` or, without that, a row for each fact. People see its `columns`, which are those two lists
// unless given, and a small screen sets the `lead` apart. A `ranked` table is sorted by its lead.

const SALES = ['invoices', 'qty', 'meterSales', 'reversals', 'net', 'tax', 'total'];
const COUNT = ['expected', 'counted', 'netDifference'];
const CASH_COUNT = ['expectedCash', 'countedCash', 'difference'];
const SETTLED = ['settlements', 'qty', 'total', 'surplus', 'shortage', 'netDifference'];
const PUMPED = ['meteredQty', 'testQty'];
const UNSOLD = ['gapQty', 'breakQty'];

const inSaleTypeOrder = [({ kind }) => SALE_TYPES.indexOf(kind), 'currencyId'];

const ranked = (table, ...by) => ({ ...table, by, ranked: true });

function summary(table, figures, moreTables) {
  return {
    figures,
    charted: true,
    tables: {
      days: { ...table, by: ['date'] },
      ...moreTables,
      employees: ranked(table, 'employeeId'),
      points: ranked(table, 'pointId', 'branchId'),
    },
  };
}

function inventory({ litres, values, skips }, shown, alsoSummed = []) {
  const meter = ['meterId', 'productId', 'pointId', 'branchId'];
  const table = { facts: [values, litres, skips], sums: shown, lead: 'qty' };
  return {
    figures: ['qty', ...PUMPED, 'breakQty'],
    followsMeters: true,
    tables: {
      meters: {
        ...table,
        by: meter,
        order: ['branchId', 'pointId', 'meterId', 'productId'],
        sums: [...shown, ...alsoSummed],
        carry: firstAndLast,
        columns: [...meter, 'opening', 'closing', ...shown],
      },
      products: ranked(table, 'productId'),
      breaks: {
        facts: [skips],
        by: ['recordedAt', ...meter, 'lastClosing', 'opening', 'isReplaced', 'reason'],
        sums: ['breakQty'],
        columns: ['recordedAt', ...meter, 'reason', 'lastClosing', 'opening', 'breakQty'],
        lead: 'breakQty',
      },
    },
  };
}

const sold = { facts: [salesByMeter], sums: SALES, lead: 'total' };

const sales = {
  summary: summary(sold, ['total', 'qty', 'invoices', 'meterSales'], {
    products: ranked(sold, 'productId'),
  }),
  detailed: {
    figures: ['total', 'qty', 'net', 'tax'],
    tables: {
      sales: {
        facts: [eachSale],
        sums: SALE_SUMS,
        columns: [
          ...['number', 'createdAt', 'branchId', 'pointId', 'meterId', 'productId', 'employeeId'],
          ...['customerId', 'paidBy', 'qty', 'unitPrice', 'net', 'tax', 'total'],
        ],
        lead: 'total',
      },
    },
  },
  financial: {
    figures: ['total', 'takings', 'net', 'tax'],
    tables: {
      takings: {
        facts: [takings],
        by: ['kind', 'currencyId'],
        order: inSaleTypeOrder,
        sums: [...SALE_SUMS, 'amount', 'takings'],
        columns: ['kind', 'currencyId', 'amount', 'net', 'tax', 'takings'],
        lead: 'takings',
        ranked: true,
      },
      employees: {
        facts: [takings, differences],
        by: ['employeeId'],
        sums: [...SALE_TYPES, 'takings', 'netDifference'],
        lead: 'netDifference',
      },
    },
  },
  inventory: inventory(
    { values: meterValues, litres: litresPumpedAndSold, skips: breaks },
    [...PUMPED, 'qty', ...UNSOLD],
    ['net', 'tax', 'total'],
  ),
};

const settlements = {
  summary: summary({ facts: [settled, differences], sums: SETTLED, lead: 'total' }, [
    'total',
    'settlements',
    'surplus',
    'shortage',
  ]),
  detailed: {
    figures: ['total', ...COUNT],
    tables: {
      settlements: {
        facts: [eachSettlement],
        sums: ['settlements', 'qty', ...SALE_TYPES, 'total', ...COUNT, ...CASH_COUNT],
        columns: [
          ...['employeeId', 'openedAt', 'pointId', 'branchId', 'state'],
          ...['qty', ...SALE_TYPES, ...COUNT],
        ],
        lead: 'netDifference',
      },
    },
  },
  financial: {
    figures: ['total', 'netDifference', 'charged', 'writtenOff'],
    tables: {
      employees: {
        facts: [settled, differences],
        by: ['employeeId'],
        sums: [...SALE_TYPES, 'total', 'surplus', 'charged', 'writtenOff', 'netDifference'],
        lead: 'netDifference',
      },
      saleTypes: {
        facts: [settledSaleTypes],
        by: ['kind'],
        order: inSaleTypeOrder,
        sums: ['invoiced', 'meterSales', 'total', ...COUNT],
        lead: 'total',
        ranked: true,
      },
      currencies: {
        facts: [settledCash],
        by: ['currencyId'],
        sums: ['float', 'drops', 'expenses', 'due', 'drawer', 'drawerDifference'],
        lead: 'drawer',
      },
    },
  },
  inventory: inventory(
    { values: ofSettled(meterValues), litres: settledLitres, skips: ofSettled(breaks) },
    [...PUMPED, 'invoicedQty', 'meterSalesQty', 'qty', ...UNSOLD],
  ),
};

export const REPORTS = { sales, settlements };
export const SUBJECTS = Object.keys(REPORTS);
export const REPORT_TYPES = Object.keys(sales);
export const EVERY_REPORT = SUBJECTS.flatMap((subject) =>
  REPORT_TYPES.map((type) => ({ subject, type })),
);
