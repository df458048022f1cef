import { StationError } from '#core/errors.js';
import { openTryton } from './tryton/index.js';

/**
 * The accounting systems that a company can be linked to. Each opens one company's books from the
 * link's settings and an abort signal, and gives four async functions (docs/accounting.md):
 *
 * - `readChart()`: `{ currency, accounts: [{ code, byParty, receivable }] }`
 * - `readMaster()`: `{ currencies, fiscalYears, products, customers, employees, users }`
 * - `postedFor(sources)`: by source, the `{ reference, lines }` that are in the books, oldest first
 * - `post([{ source, after, entries }])`: adds all of the entries or none. It fails with
 *   `booksChanged` unless each source still has exactly `after` entries in the books.
 */
export const SYSTEMS = { tryton: openTryton };

const OUTAGES = ['booksUnreachable', 'booksSignInRefused', 'booksLackRight', 'booksChanged'];

/** Whether the books turned down what was asked. Any other failure pauses the whole link. */
export const isRefusal = (error) => error instanceof StationError && !OUTAGES.includes(error.code);
