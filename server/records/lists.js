import { sql } from 'kysely';
import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { fail } from '#core/errors.js';
import { latinDigits } from '#core/numbers.js';
import { namedLike } from '#core/operations/search.js';
import { invoiceNumberOf, numberParts } from '#core/records/ids.js';
import { withoutBlanks } from '#core/records/index.js';
import { currentMaster } from '../master/current.js';
import { numberKeyOf, recordIn, sifting, whereAmong } from './table.js';

const MAX_SEARCHED_CUSTOMERS = 50;
const ORDER = ['businessDate', 'at', 'id'];

/** A page's `next`: its last record's place in the order. */
export const PAGE_MARK = /^\d{4}-\d\d-\d\d_-?\d{1,15}_[0-9a-f-]{36}$/;

/** The invoice numbers that typed text can stand for. A counter alone may be any phone's. */
async function numbersLike(db, text) {
  const { prefix, counter } = numberParts(text);
  const devices = prefix
    ? [{ code: prefix }]
    : await db.selectFrom('devices').select('code').execute();
  return [text, ...devices.map(({ code }) => invoiceNumberOf(code, counter))].map(numberKeyOf);
}

async function searchStrands(db, master, { search, branchIds }) {
  const companyIds = branchIds.map((id) => master.get('branches', id)?.companyId);
  const isNamed = namedLike(search);
  const customers = master.tables.customers.filter(
    (customer) => companyIds.includes(customer.companyId) && isNamed(customer),
  );
  if (customers.length > MAX_SEARCHED_CUSTOMERS) {
    fail('searchTooBroad', { max: MAX_SEARCHED_CUSTOMERS });
  }

  return [
    ['number', 'in', await numbersLike(db, latinDigits(search))],
    ...customers.map(({ id }) => ['customerId', '=', id]),
  ];
}

/**
 * A list is merged from strands. Each is a condition that one index holds in the list's order,
 * so a page reads about as many rows as it gives, however many are stored.
 */
function strandsOf(db, master, filters) {
  const { entity, shiftId, search, employeeId, pointId, branchIds } = filters;
  if (search) return searchStrands(db, master, filters);
  if (shiftId) return [['shiftId', '=', shiftId]];
  if (employeeId && entity !== 'shifts') return [['employeeId', '=', employeeId]];
  if (pointId) return [['pointId', '=', pointId]];
  const { branchId, formerBranchIds = [] } = master.get('employees', employeeId) ?? {};
  const worked = (id) => !employeeId || id === branchId || formerBranchIds.includes(id);
  return branchIds.filter(worked).map((id) => ['branchId', '=', id]);
}

const hasRecordsOf = (employeeId) => (eb) =>
  eb.exists(
    eb
      .selectFrom('records as own')
      .select('own.id')
      .whereRef('own.shiftId', '=', 'records.id')
      .where(sifting('own.employeeId', '=', employeeId))
      .where('own.entity', 'in', ['readings', 'settlements']),
  );

function conditionsOf({ entity, branchIds, shiftId, pointId, employeeId, from, to, after }) {
  const isOfShifts = entity === 'shifts';
  const equal = withoutBlanks({ shiftId, pointId, employeeId: isOfShifts ? null : employeeId });
  const [date, at, id] = after?.split('_') ?? [];
  return [
    ['entity', '=', entity],
    [sifting('branchId', 'in', branchIds)],
    ...Object.entries(equal).map(([column, value]) => [sifting(column, '=', value)]),
    employeeId && isOfShifts && [hasRecordsOf(employeeId)],
    from && ['businessDate', '>=', from],
    to && (after ? [sifting('businessDate', '<=', to)] : ['businessDate', '<=', to]),
    after && [sql`("businessDate", "at", "id") < (${date}, ${Number(at)}, ${id})`],
  ].filter(Boolean);
}

/** A page of one table's records, newest first, as `{ items, next }`. No `branchIds` means all. */
export async function listRecords(db, { limit, ...given }) {
  const master = await currentMaster(db);
  const branchIds = given.branchIds ?? master.tables.branches.map(({ id }) => id);
  if (branchIds.length === 0) return { items: [], next: null };
  const filters = { ...given, branchIds };

  let query = db
    .selectFrom('records')
    .select(ORDER)
    .limit(limit + 1);
  for (const condition of conditionsOf(filters)) query = query.where(...condition);
  for (const column of ORDER) query = query.orderBy(column, 'desc');
  const strands = await strandsOf(db, master, filters);
  const found = await Promise.all(strands.map((strand) => query.where(...strand).execute()));

  const places = sortBy(uniqBy(found.flat(), 'id'), ORDER).reverse();
  const ids = places.slice(0, limit).map(({ id }) => id);
  const rows = keyBy(
    await whereAmong(db.selectFrom('records').select(['id', 'body']), 'id', ids),
    'id',
  );
  return {
    items: ids.map((id) => recordIn(rows[id])),
    next: places.length > limit ? ORDER.map((column) => places[limit - 1][column]).join('_') : null,
  };
}
