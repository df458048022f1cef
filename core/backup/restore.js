import differenceBy from 'lodash/differenceBy.js';
import intersectionBy from 'lodash/intersectionBy.js';
import mapValues from 'lodash/mapValues.js';
import { fail } from '../errors.js';
import { isDraft, isForServer, SHEET_TABLES } from '../records/sheet.js';
import { requireDuty } from '../roles.js';
import { highestCounter } from '../store/counter.js';
import { compareWithServer } from '../store/repair.js';
import { checkHead, checkRecord, checkSheet } from './contents.js';
import { saveBackup, tidyFolder } from './create.js';
import { readBackup, verifyBackup } from './format.js';
import { createPlanner, planDraftRemoval } from './plan.js';
import { applySteps, replacesUnsynced } from './steps.js';

const halvesOf = (onProgress) => [
  (done) => onProgress(done / 2),
  (done) => onProgress((1 + done) / 2),
];

function requireSameBusiness(store, { master }) {
  const companies = [store.value('master')?.companies, master?.companies];
  const areKnown = companies.every((rows) => rows?.length > 0);
  if (areKnown && intersectionBy(...companies, 'id').length === 0) fail('backupOfOtherBusiness');
}

/**
 * Checks all of a backup file, and tells what restoring it would do. It changes nothing.
 * `counts` has the size of each table, `returning` the records that the phone lacks, and
 * `replaced` and `kept` the phone's unsynced records.
 */
export async function previewRestore({ store, user }, file, onProgress) {
  requireDuty(user, 'administer');
  const [verifying, reading] = halvesOf(onProgress);
  await verifyBackup(file, verifying);
  const { head, sheets } = await readBackup(file, reading);
  requireSameBusiness(store, checkHead(head));

  const plan = createPlanner(store);
  const counts = { shifts: 0, ...Object.fromEntries(SHEET_TABLES.map((table) => [table, 0])) };
  const effect = { returning: 0, replaced: 0, kept: store.queue().length };
  const draftIds = new Set();
  for await (const sheet of sheets) {
    for (const step of await plan(checkSheet(sheet))) {
      checkRecord(step.entity, step.record);
      effect[replacesUnsynced(step) ? 'replaced' : 'returning'] += 1;
      if (step.action === 'undoVoid') effect.kept -= 1;
      if (step.action === 'replaceDraft') draftIds.add(step.record.id);
    }
    counts.shifts += 1;
    for (const table of SHEET_TABLES) counts[table] += sheet[table].length;
    for (const invoice of sheet.invoices)
      if (!isForServer('invoices', invoice)) draftIds.add(invoice.id);
  }
  effect.replaced += (await planDraftRemoval(store, draftIds)).length;
  return { file, draftIds, createdAt: head.createdAt, settings: head.settings, counts, ...effect };
}

/** The phone's master data is newer. Rows that only the backup has are there for its old records. */
function restoreMaster(store, tx, tables) {
  const held = store.value('master');
  const lacking = (table) =>
    differenceBy(tables[table], held[table], 'id').map((row) => ({ ...row, removed: true }));
  tx.set('master', held ? mapValues(held, (rows, table) => [...rows, ...lacking(table)]) : tables);
  tx.set('syncMasterCursors', undefined);
}

const isHistory = ({ shift, invoices, queue }) =>
  shift.state === 'closed' && queue.length === 0 && !invoices.some(isDraft);

/** Writes a sheet of history that the phone lacks where nothing sees it yet. Tells if it did. */
const stage = (store, sheet, steps) =>
  store.commit((tx) => {
    const isWhole = SHEET_TABLES.flatMap((table) => sheet[table]).length + 1 === steps.length;
    if (!isHistory(sheet) || !isWhole || store.get('shifts', sheet.shift.id)) return false;
    tx.stage(sheet);
    return true;
  });

async function takeIn(phone, { file, draftIds }, onProgress) {
  const { store } = phone;
  const { head, sheets } = await readBackup(file, onProgress);
  const plan = createPlanner(store);
  const [staged, differing] = [[], []];
  let counter = 0;
  for await (const sheet of sheets) {
    counter = Math.max(counter, highestCounter(sheet.invoices, store.value('device')));
    const steps = await plan(sheet);
    if (await stage(store, sheet, steps)) staged.push(sheet.shift);
    else if (steps.length > 0) differing.push(sheet);
  }

  // Sales and sync have gone on meanwhile, so the one commit that shows anything plans anew.
  await store.commit(async (tx) => {
    const planNow = createPlanner(store);
    for (const sheet of differing) {
      await store.loadSheet(sheet.shift.id);
      await applySteps(phone, tx, await planNow(sheet));
    }
    await applySteps(phone, tx, await planDraftRemoval(store, draftIds));
    for (const shift of staged) if (!store.get('shifts', shift.id)) tx.adopt(shift);
    if (head.master) restoreMaster(store, tx, head.master);
    tx.set('counts', { ...head.counts, ...store.value('counts') });
    tx.set('invoiceCounter', Math.max(counter, store.value('invoiceCounter') ?? 0));
    compareWithServer(tx);
  });
}

/**
 * Restores what `previewRestore` showed, all of it or none, after saving a safety backup with
 * `createBackup`'s options. Sales, readings and settlements made since the backup are kept.
 */
export async function restoreBackup(phone, preview, options) {
  const [saving, restoring] = halvesOf(options.onProgress);
  try {
    await saveBackup(phone, 'safety', { ...options, onProgress: saving });
    await takeIn(phone, preview, restoring);
  } finally {
    await tidyFolder(phone.store, options.folder);
  }
}
