import { useLocale, useMaster } from '..';

// The first field of each names the record. The rest tell two copies of it apart.
const FIELDS = {
  shifts: ['pointId', 'employeeIds', 'openedAt', 'closedAt', 'state'],
  readings: ['meterId', 'employeeId', 'opening', 'closing', 'testQty', 'unitPrice'],
  invoices: ['number', 'meterId', 'employeeId', 'customerId', 'qty', 'total', 'payments', 'state'],
  movements: ['kind', 'employeeId', 'amount', 'note', 'state'],
  signOffs: ['deviceName', 'count', 'total', 'state'],
  settlements: [
    'employeeId',
    'expectedCash',
    'countedCash',
    'slips',
    'netDifference',
    'shortageOutcome',
  ],
};

const HEADLINES = { invoices: 'total', movements: 'amount', settlements: 'netDifference' };

function wordings({ t, name, ...locale }, master, { record, branchId }) {
  const base = master.baseCurrencyOf(branchId);
  const money = (value, id) => locale.moneyIn(value, master.get('currencies', id) ?? base);
  const named = (table) => (id) => name(master.get(table, id)) || id;
  const instant = (value) => locale.dateTime(value, master.get('branches', branchId).timeZone);
  const lines = (items, wordsOf) => items.map((item) => wordsOf(item)).join('\n');
  const paid = ({ methodId, amount, currencyId }) =>
    `${named('paymentMethods')(methodId)} ${money(amount, currencyId)}`;
  const slip = ([kind, total]) => `${t(`common.saleTypes.${kind}`)} ${money(total)}`;

  return {
    pointId: named('points'),
    meterId: named('meters'),
    employeeId: named('employees'),
    employeeIds: (ids) => lines(ids, named('employees')),
    customerId: named('customers'),
    openedAt: instant,
    closedAt: instant,
    opening: locale.number,
    closing: locale.number,
    count: locale.number,
    qty: locale.litres,
    testQty: locale.litres,
    unitPrice: (value) => locale.price(value, base),
    total: money,
    amount: (value) => money(value, record.currencyId),
    expectedCash: money,
    countedCash: money,
    netDifference: (value) => locale.signedMoney(value, base),
    payments: (payments) => lines(payments, paid),
    slips: (slips) => lines(Object.entries(slips), slip),
    kind: (kind) => t(`shift.movements.${kind}`),
    state: (state) => t(`sync.values.${state}`),
    shortageOutcome: (outcome) => t(`sync.values.${outcome}`),
    edits: (edits) => [edits.at(-1)?.by, edits.at(-1)?.reason].filter(Boolean).join(': '),
  };
}

/** Gives a function that puts any record in words: `{ title, headline, facts }`. */
export function useRecordFacts() {
  const locale = useLocale();
  const master = useMaster();

  return (entity, record, branchId) => {
    const kind = locale.t(`common.entities.${entity}`);
    if (!record || !master.get('branches', branchId)) return { title: kind, facts: [] };

    const words = wordings(locale, master, { record, branchId });
    const valueOf = (field) =>
      record[field] === undefined ? undefined : (words[field] ?? String)(record[field]);
    const [naming, ...others] = FIELDS[entity];
    return {
      title: locale.inOneLine([kind, valueOf(naming)]),
      headline: valueOf(HEADLINES[entity]),
      facts: [...others, 'edits'].map((field) => ({
        label: locale.t(`sync.fields.${field}`),
        value: valueOf(field),
      })),
    };
  };
}
