import { mkdir, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import get from 'lodash/get.js';
import kebabCase from 'lodash/kebabCase.js';
import readExcelFile from 'read-excel-file/node';
import writeExcelFile from 'write-excel-file/node';
import { asText, readCsv, writeCsv } from './csv.js';
import { LAYOUTS } from './layout.js';

const MAX_FILE_MB = 10;
const WORKBOOK = /\.xlsx$/i;
const TEXT_FILE = /\.(csv|tsv|txt)$/i;
const COLUMN_WIDTH = 22;

async function sheetsInFile(path) {
  const bytes = await readFile(path);
  try {
    if (TEXT_FILE.test(path)) return [{ name: basename(path), ...readCsv(bytes) }];
    return (await readExcelFile(bytes)).map(({ sheet, data }) => ({ name: sheet, rows: data }));
  } catch (cause) {
    const advice = 'Save it as an Excel workbook (.xlsx) or as "CSV UTF-8".';
    throw new Error(`"${path}" cannot be read (${cause.message}). ${advice}`, { cause });
  }
}

/** The sheets in workbooks, CSV files and folders of CSV files, each as `{ name, rows }`. */
export async function readSpreadsheets(paths) {
  const sheetsAt = async (path) => {
    const found = await stat(path);
    if (found.isDirectory()) {
      const names = (await readdir(path)).filter((name) => TEXT_FILE.test(name));
      return readSpreadsheets(names.map((name) => join(path, name)));
    }
    if (found.size > MAX_FILE_MB * 2 ** 20) throw new Error(`"${path}" is over ${MAX_FILE_MB} MB.`);
    return sheetsInFile(path);
  };
  return (await Promise.all(paths.map(sheetsAt))).flat();
}

function gridOf({ table, columns }, tables, write) {
  const cellOf = (value, kind) => (value === undefined ? null : write(value, kind));
  return tables[table].map((row) =>
    columns.map(({ field, kind }) => cellOf(get(row, field), kind)),
  );
}

const headersOf = ({ columns }, arabic) =>
  columns.map(({ header, headerAr }) => (arabic ? headerAr : header));

function writeWorkbook(path, tables, arabic) {
  const sheetOf = (layout) => ({
    sheet: arabic ? layout.titleAr : layout.title,
    data: [
      headersOf(layout, arabic).map((value) => ({ value, fontWeight: 'bold' })),
      ...gridOf(layout, tables, (value, kind) => kind.xlsx(value)),
    ],
    columns: layout.columns.map(() => ({ width: COLUMN_WIDTH })),
    stickyRowsCount: 1,
    rightToLeft: arabic,
  });
  return writeExcelFile(LAYOUTS.map(sheetOf)).toFile(path);
}

async function writeFolder(path, tables, arabic) {
  if (TEXT_FILE.test(path))
    throw new Error('A CSV file holds one sheet. Name a folder for them all, or an .xlsx file.');
  const write = (value, kind) => (kind.isNumber ? kind.csv(value) : asText(kind.csv(value)));
  await mkdir(path, { recursive: true });
  for (const layout of LAYOUTS) {
    const rows = [headersOf(layout, arabic), ...gridOf(layout, tables, write)];
    await writeFile(join(path, `${kebabCase(layout.title)}.csv`), writeCsv(rows));
  }
}

/** Writes master tables as a workbook or, for any other name, as a folder of CSV files. */
export const writeSpreadsheets = (path, tables, { arabic = false } = {}) =>
  (WORKBOOK.test(path) ? writeWorkbook : writeFolder)(path, tables, arabic);
