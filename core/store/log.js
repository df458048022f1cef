import clamp from 'lodash/clamp.js';
import noop from 'lodash/noop.js';
import { decodeLine, encodeLine, joinLines } from './lines.js';

// Files cannot be flushed, but a phone writes them out by itself within a minute. The log keeps
// each line for five times as long. No one step of the clock counts for more than a minute, so a
// clock that is put forward does not end the wait.
const WAIT_MS = 5 * 60_000;
const LONGEST_STEP_MS = 60_000;
const ROW_LENGTH = 500_000;

/**
 * A row's head names the lines in its text. The last head of a commit also has the seal, which
 * names the commit's first row and tells how long the rows up to `waitingFor` have been in files.
 */
function readHeads(rows) {
  const found = { logged: [], damaged: [], seal: undefined, sealed: 0 };
  let unsealed = [];
  for (const { seq, head } of rows) {
    const { lines, seal } = decodeLine(head) ?? {};
    if (!lines) found.damaged.push(head);
    for (const [volume, generation, number] of lines ?? []) {
      unsealed.push({ volume, generation, number, seq });
    }
    if (!seal) continue;
    for (const line of unsealed) if (line.seq >= seal.first) found.logged.push(line);
    Object.assign(found, { seal, sealed: seq });
    unsealed = [];
  }
  return found;
}

function inRows(lines) {
  const rows = [];
  let length = Infinity;
  for (const line of lines) {
    if (length > ROW_LENGTH) {
      rows.push([]);
      length = 0;
    }
    rows.at(-1).push(line);
    length += line.text.length;
  }
  return rows;
}

/** The newest lines, kept where they can be flushed. A commit has happened once it is here. */
export async function openLog(flushed, now) {
  const { logged, damaged, ...last } = readHeads(await flushed.heads());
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

  function putRow(seq, row, closing) {
    const lines = row.map(({ volume, generation, number }) => [volume, generation, number]);
    const text = joinLines(row.map((line) => line.text));
    return flushed.put(seq, encodeLine({ lines, seal: closing }), text);
  }

  async function append(lines, closing) {
    const rows = inRows(lines);
    try {
      for (const [index, row] of rows.entries()) {
        await putRow(closing.first + index, row, row === rows.at(-1) ? closing : undefined);
      }
    } catch (error) {
      // A row can be stored though its write reported a failure. It must not come back at start.
      await flushed.keep(0, sealed).catch(noop);
      throw error;
    }
    seal = closing;
    sealed += rows.length;
    // Rows that could not be dropped are harmless, and go with the next ones.
    if (seal.settled) await flushed.keep(seal.settled + 1, sealed).catch(noop);
  }

  return { logged, damaged, nextSeal, append, textOf: flushed.text };
}
