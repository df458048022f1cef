import books from './books.js';
import input from './input.js';
import records from './records.js';
import reports from './reports.js';
import sales from './sales.js';
import server from './server.js';
import session from './session.js';
import settlement from './settlement.js';
import shifts from './shifts.js';
import store from './store.js';
import sync from './sync.js';

/** The English reason for every error code. The app's other languages translate these keys. */
export const REASONS = {
  ...input,
  ...sales,
  ...shifts,
  ...settlement,
  ...reports,
  ...store,
  ...sync,
  ...session,
  ...records,
  ...server,
  ...books,
};
