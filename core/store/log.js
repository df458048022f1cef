import clamp from 'lodash/clamp.js';
import noop from 'lodash/noop.js';
import { decodeLine, encodeLine, joinLines, splitLines } from './lines.js';

// Files cannot be flushed, but a phone writes them out by itself within a minute. The log keeps
// each line for five times as long. No one step of the clock counts for more than a minute, so a
// clock that is put forward does not end the wait.
const WAIT_MS = 5 * 60_000;
const LONGEST_STEP_MS = 60_000;
const ROW_LENGTH = 500_000;

/**
 * Reads the rows that belong to finished commits. A commit ends with a seal, which names its first
 * row, and tells how long the rows up to `waitingFor` have been in the files.
 */
function readRows(rows) {
  const found = { lines: [], damaged: [], seal: undefined, sealed: 0 };
  let unsealed = [];
  for (const { seq, text } of rows) {
    for (const line of splitLines(text)) {
      const value = decodeLine(line);
      if (!value) found.damaged.push(line);
      else if (value.volume) unsealed.push({ ...value, seq, text: line });
      else {
        for (const one of unsealed) if (one.seq >= value.first) found.lines.push(one);
        Object.assign(found, { seal: value, sealed: seq });
        unsealed = [];
      }
    }
  }
  return found;
}

/** The newest lines, kept where they can be flushed. A commit has happened once it is here. */
export async function openLog(flushed, now) {
  const { lines, damaged, ...last } = readRows(await flushed.read());
  let { seal, sealed } = last;

  /** The next commit's seal. `settled` is the last row that the files are by now sure to hold. */
  function nextSeal(filesAreBehind) {
    const next = { first: sealed + 1, at: now() };
    if (filesAreBehind) return next;
    if (!seal?.waitingFor) return { ...next, waitingFor: sealed, waited: 0 };
    const waited = seal.waited + clamp(next.at - seal.at, 0, LONGEST_STEP_MS);
    if (waited < WAIT_MS) return { ...next, waitingFor: seal.waitingFor, waited };
    return { ...next, settled: seal.waitingFor, waitingFor: sealed, waited: 0 };
  }

  async function putRows(texts, closing) {
    let seq = closing.first;
    let row = '';
    for (const text of texts) {
      if (row.length > ROW_LENGTH) {
        await flushed.put(seq, row);
        seq += 1;
        row = '';
      }
      row += joinLines([text]);
    }
    await flushed.put(seq, row + joinLines([encodeLine(closing)]));
    return seq;
  }

  async function append(texts, closing) {
    try {
      sealed = await putRows(texts, closing);
      seal = closing;
    } catch (error) {
      // A row can be stored though its write reported a failure. It must not come back at start.
      await flushed.keep(0, sealed).catch(noop);
      throw error;
    }
    // Rows that could not be dropped are harmless, and go with the next ones.
    if (closing.settled) await flushed.keep(closing.settled + 1, sealed).catch(noop);
  }

  return { log: { nextSeal, append }, lines, damaged };
}
