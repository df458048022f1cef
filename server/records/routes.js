import isPlainObject from 'lodash/isPlainObject.js';
import { fail } from '#core/errors.js';
import { ENTITIES } from '#core/records/index.js';
import { branchIdsOf, requireBranch } from '#core/roles.js';
import { statementFigures, statementOf } from '#core/settlement/statement.js';
import { statusOf } from '../http/errors.js';
import { currentMaster } from '../master/current.js';
import { ingest } from './ingest.js';
import { listRecords } from './lists.js';
import { listRefusals } from './refusals.js';
import { idParams, listQuery, putSchema, refusalsQuery } from './schemas.js';
import { readSheet } from './sheets.js';
import { recordIn } from './table.js';

/** The branches that a list covers. Undefined stands for all of them. */
function branchIdsFor(user, branchId) {
  if (!branchId) return branchIdsOf(user);
  requireBranch(user, branchId);
  return [branchId];
}

async function findRecord(db, user, entity, id) {
  const row = await db
    .selectFrom('records')
    .select(['branchId', 'body'])
    .where((eb) => eb.and({ id, entity }))
    .executeTakeFirst();
  if (row) requireBranch(user, row.branchId);
  return row && recordIn(row);
}

function recordOf({ params: { id }, body }) {
  if (!isPlainObject(body))
    fail('invalidRecord', { field: 'record', detail: 'expected an object' });
  const named = body.id ?? id;
  if (typeof named !== 'string' || named.toLowerCase() !== id.toLowerCase()) {
    fail('invalidRecord', { field: 'id', detail: 'differs from the id in the address' });
  }
  return { ...body, id };
}

// `ingest` parses the body itself, so that its refusal names the record and is kept.
const leaveToIngest = () => () => true;

function tableRoutes(app, entity) {
  const described = (summary, schema) => ({ tags: [entity], summary, ...schema });

  const put = {
    config: { duty: 'sell' },
    schema: described(`Store one of the ${entity}. A repeat changes nothing`, putSchema(entity)),
    validatorCompiler: leaveToIngest,
  };
  app.put(`/${entity}/:id`, put, async (request, reply) => {
    const { results } = await ingest(app, request.user, [{ entity, record: recordOf(request) }]);
    const [result] = results;
    reply.code(result.code ? statusOf(result.code) : 200);
    return result;
  });

  const list = described(`A page of ${entity}, newest first`, { querystring: listQuery });
  app.get(`/${entity}`, { schema: list }, async ({ user, query }) => {
    const branchIds = branchIdsFor(user, query.branchId);
    if (query.shiftId) await findRecord(app.db, user, 'shifts', query.shiftId);
    return listRecords(app.db, { ...query, entity, branchIds });
  });

  const one = described(`One of the ${entity}`, { params: idParams });
  app.get(
    `/${entity}/:id`,
    { schema: one },
    async ({ user, params }) =>
      (await findRecord(app.db, user, entity, params.id)) ?? fail('notFound'),
  );
}

function shiftRoutes(app) {
  const described = (summary) => ({ schema: { tags: ['shifts'], summary, params: idParams } });
  async function sheetFor({ user, params }) {
    const sheet = (await readSheet(app.db, params.id)) ?? fail('notFound');
    requireBranch(user, sheet.shift.branchId);
    return sheet;
  }

  app.get('/shifts/:id/sheet', described('A shift with all of its records'), sheetFor);
  app.get(
    '/shifts/:id/statement',
    described('Each employee’s litres, gaps and takings as the shift stands'),
    async (request) =>
      statementFigures(statementOf(await sheetFor(request), await currentMaster(app.db))),
  );
}

export default async function recordRoutes(app) {
  for (const entity of ENTITIES) tableRoutes(app, entity);
  shiftRoutes(app);

  const refusals = {
    config: { duty: 'report' },
    schema: {
      summary: 'Refused records not stored since, newest first',
      querystring: refusalsQuery,
    },
  };
  app.get('/refusals', refusals, async ({ user, query }) =>
    listRefusals(app.db, { ...query, branchIds: branchIdsFor(user, query.branchId) }),
  );
}
