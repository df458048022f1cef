import { StationError } from '#core/errors.js';

class SheetError extends Error {}

/** Refuses a cell, a row or a sheet. The nearest `attempt` says which. */
export function refuse(cause) {
  throw new SheetError(cause);
}

/** Gathers all that is wrong with an import, so that one round of editing can fix it. */
export function createReport() {
  const problems = [];
  const notes = [];
  return {
    notes,
    note: (place, text) => notes.push(`${place}: ${text}`),
    /** Whether `check` passed. If not, its cause is kept under `place`. */
    attempt(place, check) {
      try {
        check();
        return true;
      } catch (error) {
        if (!(error instanceof SheetError || error instanceof StationError)) throw error;
        problems.push(`${place}: ${error.message}`);
        return false;
      }
    },
    stopOnProblems() {
      if (problems.length > 0) throw new Error(['Nothing was imported.', ...problems].join('\n'));
    },
  };
}
