import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { startStation } from '../../records/testing/station.js';
import { editableTables } from '../export.js';
import { readSpreadsheets, writeSpreadsheets } from '../files.js';
import { importSheets } from '../import.js';

/** A real station, with an administrator's way to export and import its sheets. */
export async function openOffice(t, serverOptions) {
  const station = await startStation(t, serverOptions);
  const pathOf = (name) => resolve(station.dataDir, name);

  const importSaved = async (names, options) =>
    importSheets(station.db, await readSpreadsheets(names.map(pathOf)), options);

  /** Saves and imports `{ fileName: contents }`. */
  async function importFiles(files, options) {
    for (const [name, contents] of Object.entries(files)) await writeFile(pathOf(name), contents);
    return importSaved(Object.keys(files), options);
  }

  const exportTo = async (name, options) =>
    writeSpreadsheets(pathOf(name), await editableTables(station.db), options);

  return { ...station, pathOf, importSaved, importFiles, exportTo };
}
