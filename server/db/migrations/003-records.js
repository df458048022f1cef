const required = (column) => column.notNull();

export async function up(db) {
  await db.schema
    .createTable('records')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('entity', 'text', required)
    .addColumn('position', 'bigint', required)
    .addColumn('shiftId', 'text', required)
    .addColumn('branchId', 'text', required)
    .addColumn('pointId', 'text', required)
    .addColumn('businessDate', 'text', required)
    .addColumn('at', 'bigint', required)
    .addColumn('employeeId', 'text')
    .addColumn('customerId', 'text')
    .addColumn('number', 'text')
    .addColumn('followsId', 'text')
    .addColumn('landmark', 'text')
    .addColumn('digests', 'text')
    .addColumn('body', 'text', required)
    .execute();

  const index = (name, columns) => db.schema.createIndex(name).on('records').columns(columns);
  const whereSet = (name, columns) => index(name, columns).where(columns[0], 'is not', null);
  const inTime = ['entity', 'businessDate', 'at'];
  const indexes = [
    index('recordsByPosition', ['position', 'branchId']),
    index('recordsByShift', ['shiftId', 'entity']),
    index('recordsByBranch', ['branchId', ...inTime]),
    index('recordsByPoint', ['pointId', ...inTime]),
    whereSet('recordsByEmployee', ['employeeId', ...inTime]),
    whereSet('recordsByCustomer', ['customerId', ...inTime]),
    whereSet('recordsByNumber', ['number']).unique(),
    whereSet('recordsByFollowed', ['followsId']),
    whereSet('recordsByLandmark', ['landmark', 'pointId', 'at']),
  ];
  for (const each of indexes) await each.execute();

  await db.schema
    .createTable('refusals')
    .addColumn('id', 'text', required)
    .addColumn('branchId', 'text', required)
    .addColumn('position', 'bigint', required)
    .addColumn('body', 'text', required)
    .addPrimaryKeyConstraint('refusalsKey', ['id', 'branchId'])
    .execute();
  await db.schema
    .createIndex('refusalsByBranch')
    .on('refusals')
    .columns(['branchId', 'position'])
    .execute();
}
