import { derivedId } from '../records/ids.js';
import { isForServer, SHEET_TABLES } from '../records/sheet.js';

// An entry is `{ entity, record }`: the form in which a record travels.

export function entryFor(entity, { printedCount, ...record }) {
  return { entity, record };
}

/** Everything in a sheet that other phones and the server may have, parents first. */
export const entriesOf = (sheet) => [
  entryFor('shifts', sheet.shift),
  ...SHEET_TABLES.flatMap((entity) =>
    sheet[entity]
      .filter((record) => isForServer(entity, record))
      .map((record) => entryFor(entity, record)),
  ),
];

// Whatever can differ between two copies of one revision, and the edit that tells revisions apart.
const VERSION = ['id', 'revision', 'state', 'closing', 'closedAt', 'postedAt', 'authorId', 'flags'];

const versionOf = ({ record }) =>
  [...VERSION.map((field) => record[field]), record.edits?.at(-1)?.at].join();

/** Equal for two copies of a sheet that hold the same versions of the same records. */
export const fingerprintOf = (sheet) => derivedId(entriesOf(sheet).map(versionOf).sort().join());
