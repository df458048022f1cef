import { overviewOf } from '@fuel-station/core/settlement/overview.js';
import { useMaster } from '..';

// The list, the settlement and its invoices are on the stack together, and share one pass.
const overviews = new WeakMap();

function sharedOverview(sheet, master) {
  if (overviews.get(sheet)?.master !== master) {
    overviews.set(sheet, { master, overview: overviewOf(sheet, master) });
  }
  return overviews.get(sheet).overview;
}

export function useOverview(sheet) {
  const master = useMaster();
  return sheet && sharedOverview(sheet, master);
}
