const required = (column) => column.notNull();
const key = (column) => column.primaryKey();

export async function up(db) {
  const table = (name) => db.schema.createTable(name);
  const tables = [
    table('booksLinks')
      .addColumn('companyId', 'text', key)
      .addColumn('system', 'text', required)
      .addColumn('settings', 'text', required)
      .addColumn('startsAfter', 'bigint', required)
      .addColumn('usernames', 'text', required)
      .addColumn('refreshedAtMs', 'bigint')
      .addColumn('masterProblem', 'text')
      .addColumn('outage', 'text')
      .addColumn('turnHolder', 'text')
      .addColumn('turnRenewedAtMs', 'bigint'),
    table('booksProgress')
      .addColumn('companyId', 'text', key)
      .addColumn('position', 'bigint', required),
    table('booksSetAside')
      .addColumn('position', 'bigint', key)
      .addColumn('companyId', 'text', required)
      .addColumn('problem', 'text', required)
      .addColumn('sinceMs', 'bigint', required)
      .addColumn('nextTryAtMs', 'bigint', required),
    table('booksBatches')
      .addColumn('companyId', 'text', required)
      .addColumn('number', 'integer', required)
      .addColumn('contents', 'text')
      .addPrimaryKeyConstraint('booksBatchesKey', ['companyId', 'number']),
    table('booksRecovered')
      .addColumn('companyId', 'text', required)
      .addColumn('batch', 'integer', required)
      .addColumn('reference', 'text', required)
      .addColumn('source', 'text', required)
      .addColumn('lines', 'text', required)
      .addColumn('usedIn', 'integer')
      .addPrimaryKeyConstraint('booksRecoveredKey', ['companyId', 'source', 'batch', 'reference']),
  ];
  for (const each of tables) await each.execute();
}
