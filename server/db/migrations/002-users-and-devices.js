const required = (column) => column.notNull();
const key = (column) => column.primaryKey();

export async function up(db) {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('username', 'text', (column) => column.notNull().unique())
    .addColumn('name', 'text')
    .addColumn('role', 'text', required)
    .addColumn('allowedBranchIds', 'text', required)
    .addColumn('employeeId', 'text')
    .addColumn('passwordHash', 'text')
    .addColumn('revokedAt', 'text')
    .execute();
  await db.schema
    .createTable('devices')
    .addColumn('code', 'text', key)
    .addColumn('name', 'text')
    .addColumn('registeredAt', 'text', required)
    .addColumn('revokedAt', 'text')
    .execute();
  await db.insertInto('counters').values({ name: 'device', value: 0 }).execute();

  await db.schema
    .createTable('tokens')
    .addColumn('hash', 'text', key)
    .addColumn('userId', 'text', required)
    .addColumn('deviceCode', 'text')
    .addColumn('issuedAt', 'text', required)
    .addColumn('revoked', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await db.schema
    .createTable('failedSignIns')
    .addColumn('usernameHash', 'text', required)
    .addColumn('address', 'text', required)
    .addColumn('at', 'text', required)
    .execute();
}
