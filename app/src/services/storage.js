import { openFiles } from './tableFiles';
import { openFlushedLog } from './flushedLog';

/** What the table store is opened on. */
export async function openStorage() {
  const flushed = await openFlushedLog();
  return { flushed, files: await openFiles('tables') };
}
