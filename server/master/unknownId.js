const IDS_SHOWN = 20;

/** The error for an id that an administrator typed wrong. It lists those that they could mean. */
export function unknownId(master, table, id) {
  const ids = master.list(table).map((row) => row.id);
  const shown = ids.slice(0, IDS_SHOWN).join(', ') + (ids.length > IDS_SHOWN ? ' and more' : '');
  const advice = ids.length > 0 ? `Their ids are: ${shown}.` : 'Import the master data first.';
  return new Error(`There is no "${id}" among the ${table}. ${advice}`);
}
