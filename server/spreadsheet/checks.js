import { fail } from '#core/errors.js';
import { decimal } from '#core/money.js';
import { checkMeterValue } from '#core/shifts/meters.js';
import { LAYOUTS } from './layout.js';
import { refuse } from './problems.js';

const othersLike = (master, table, row, where) =>
  master.list(table, where).filter(({ id }) => id !== row.id);

const RULES = {
  companies(company, master) {
    const { id, companyId, rate } = master.need('currencies', company.baseCurrencyId);
    if (companyId !== company.id) refuse(`Its base currency "${id}" belongs to another company.`);
    if (!decimal(rate).eq(1)) refuse(`The rate of its base currency "${id}" must be 1.`);
  },
  currencies(currency, master) {
    const { id, companyId, code, rate } = currency;
    const isBase = master.need('companies', companyId).baseCurrencyId === id;
    if (isBase && !decimal(rate).eq(1)) refuse('The rate of a base currency must be 1.');
    const [twin] = othersLike(master, 'currencies', currency, { companyId, code });
    if (twin) refuse(`The company also has ${code} under the id "${twin.id}".`);
  },
  fiscalYears(year, master) {
    if (year.end < year.start) refuse('It ends before it starts.');
    const overlapping = othersLike(master, 'fiscalYears', year, { companyId: year.companyId }).find(
      ({ start, end }) => start <= year.end && year.start <= end,
    );
    if (overlapping) refuse(`It overlaps the fiscal year "${overlapping.id}".`);
  },
  meters(meter, master) {
    const { pointId, productId, label } = meter;
    const company = master.companyOf(master.need('points', pointId).branchId);
    if (master.need('products', productId).companyId !== company.id) {
      refuse(`The product "${productId}" belongs to another company than the point.`);
    }
    const [twin] = othersLike(master, 'meters', meter, { pointId, label });
    if (twin) refuse(`The meter "${twin.id}" of this point has the same label.`);
    checkMeterValue(meter.lastReading, meter.maxReading);
  },
};

function checkPermanent({ layout, row, earlier }) {
  const changed = layout.columns.find(
    ({ field, isPermanent }) => isPermanent && row[field] !== earlier[field],
  );
  if (changed) {
    refuse(
      `"${changed.header}" cannot change once phones are set up. Mark this row removed, and add one with a new id.`,
    );
  }
}

function checkUnused({ layout, row }, master) {
  for (const { table, title, columns } of LAYOUTS) {
    for (const { field } of columns.filter(({ kind }) => kind.target === layout.table)) {
      const [user] = master.list(table, { [field]: row.id });
      if (user) refuse(`It cannot be removed while "${user.id}" in ${title} names it.`);
    }
  }
}

function checkInUse({ layout, row }, master) {
  for (const { field, kind, header } of layout.columns.filter(({ kind }) => kind.target)) {
    if (master.need(kind.target, row[field]).removed)
      refuse(`${header} "${row[field]}" is removed.`);
  }
  RULES[layout.table]?.(row, master);
}

/** Checks a new or changed row against the master data as the import would leave it. */
export function checkChange(change, { master, hasPhones, isFromBooks }) {
  const { layout, row, earlier } = change;
  if ([row, earlier].some((version) => version && isFromBooks(master, layout.table, version))) {
    fail('ownedByBooks', { table: layout.title.toLowerCase() });
  }
  if (earlier && hasPhones) checkPermanent(change);
  if (row.removed) checkUnused(change, master);
  else checkInUse(change, master);
}
