import * as real from '../../../server/records/desk.js';

export * from '../../../server/records/desk.js';

/** The server does not know an invoice again. */
export async function openDesk(...args) {
  const desk = await real.openDesk(...args);
  const find = (id) => (desk.find(id)?.entity === 'invoices' ? undefined : desk.find(id));
  return { ...desk, find, hasNumber: () => false };
}
