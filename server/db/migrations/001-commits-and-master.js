import { newStamp } from '../commit.js';

const required = (column) => column.notNull();
const key = (column) => column.primaryKey();

export async function up(db) {
  await db.schema
    .createTable('counters')
    .addColumn('name', 'text', key)
    .addColumn('value', 'bigint', required)
    .execute();
  await db.schema
    .createTable('commits')
    .addColumn('seq', 'bigint', key)
    .addColumn('stamp', 'text', required)
    .execute();
  await db.insertInto('counters').values({ name: 'commit', value: 0 }).execute();
  await db.insertInto('commits').values({ seq: 0, stamp: newStamp() }).execute();

  await db.schema
    .createTable('masterRows')
    .addColumn('tableName', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('seq', 'bigint', required)
    .addColumn('body', 'text', required)
    .addPrimaryKeyConstraint('masterRowsKey', ['tableName', 'id'])
    .execute();
  await db.schema.createIndex('masterRowsBySeq').on('masterRows').column('seq').execute();
  await db.schema
    .createIndex('masterRowsInOrder')
    .on('masterRows')
    .columns(['tableName', 'position'])
    .execute();
  await db.schema
    .createTable('masterVersions')
    .addColumn('version', 'bigint', key)
    .addColumn('seq', 'bigint', required)
    .addColumn('stamp', 'text', required)
    .execute();
}
