import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import sortBy from 'lodash/sortBy.js';
import { withoutBlanks } from '#core/records/index.js';
import { commit, readTogether } from '../db/commit.js';
import { listDevices } from '../devices/devices.js';
import { currentMaster } from '../master/current.js';
import { putMasterRows, SERVER_NOTES } from '../master/rows.js';
import { checkChange } from './checks.js';
import { createDraft } from './draft.js';
import { LAYOUTS } from './layout.js';
import { creditSalesAfter, LIVE_FIGURES } from './liveFigures.js';
import { booksOwnership } from './ownership.js';
import { createReport } from './problems.js';
import { recognise } from './recognise.js';
import { identifyLines, readLine } from './rows.js';

function recogniseAll(rawSheets, options, report) {
  const sheets = [];
  for (const sheet of rawSheets) {
    report.attempt(sheet.name, () => sheets.push(recognise(sheet, options, report)));
  }
  report.stopOnProblems();
  if (!sheets.some(Boolean)) {
    throw new Error(
      'No sheet of master data was found. "fuel-station master template" writes them.',
    );
  }
  return sortBy(sheets.filter(Boolean), ({ layout }) => LAYOUTS.indexOf(layout));
}

/** Reads every line into the draft, and gives each as `{ layout, place, row, typed }`. */
function readEntries(sheets, work) {
  const placesById = new Map();
  const linesOfSheets = sheets.map((sheet) => identifyLines(sheet, work, placesById));
  return sheets.flatMap((sheet, index) =>
    linesOfSheets[index].flatMap((line) => {
      const read = readLine(line, sheet, work);
      if (!read) return [];
      work.draft.put(sheet.layout.table, read.row);
      return { ...read, layout: sheet.layout, place: line.place };
    }),
  );
}

const isChange = ({ row, earlier }) =>
  !isEqual(omit(row, SERVER_NOTES), omit(earlier, SERVER_NOTES));

async function planImport(trx, sheets, { balancesAt }, report) {
  const stored = await currentMaster(trx);
  const draft = createDraft(stored);
  const read = readEntries(sheets, { draft, report });
  report.stopOnProblems();

  const facts = {
    master: draft.toMaster(),
    balancesAt,
    laterSales: await creditSalesAfter(trx, balancesAt),
    hasPhones: (await listDevices(trx)).length > 0,
    isFromBooks: await booksOwnership(trx),
  };
  const entries = read.map((entry) => ({
    ...entry,
    earlier: stored.get(entry.layout.table, entry.row.id),
  }));
  for (const entry of entries) {
    report.attempt(entry.place, () => {
      entry.row = withoutBlanks(
        LIVE_FIGURES[entry.layout.table]?.(entry, facts, report) ?? entry.row,
      );
      if (isChange(entry)) checkChange(entry, facts);
    });
  }
  report.stopOnProblems();
  return entries;
}

/**
 * Adds and changes master rows from sheets, all or nothing. Rows that no sheet names stay.
 * Gives the `changes`, as `{ layout, row, earlier }`, and `notes` on what it did not take.
 */
export async function importSheets(db, rawSheets, options = {}) {
  const report = createReport();
  const sheets = recogniseAll(rawSheets, options, report);
  const plan = (trx) => planImport(trx, sheets, options, report);
  async function store(trx, { seq }) {
    const entries = await plan(trx);
    for (const layout of LAYOUTS) {
      const rows = entries.filter((entry) => entry.layout === layout).map(({ row }) => row);
      await putMasterRows(trx, seq, layout.table, rows);
    }
    return entries;
  }
  const entries = await (options.dryRun ? readTogether(db, plan) : commit(db, store));
  return { changes: entries.filter(isChange), notes: report.notes };
}
