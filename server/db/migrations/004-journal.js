const required = (column) => column.notNull();

export async function up(db) {
  await db.schema
    .createTable('journalEntries')
    .addColumn('position', 'bigint', (column) => column.primaryKey())
    .addColumn('seq', 'bigint', required)
    .addColumn('companyId', 'text', required)
    .addColumn('branchId', 'text', required)
    .addColumn('shiftId', 'text', required)
    .addColumn('entity', 'text', required)
    .addColumn('source', 'text', required)
    .addColumn('reference', 'text', required)
    .addColumn('date', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('lines', 'text', required)
    .execute();
  const index = (name) => db.schema.createIndex(name).on('journalEntries');
  await index('journalByCompany').columns(['companyId', 'position']).execute();
  await index('journalByDate').columns(['date', 'position']).execute();
  // Led by the shift, a batch writes a few of its pages. By random ids it would write them all.
  await index('journalBySource').columns(['shiftId', 'source']).execute();
}
