import { StationError } from '../errors.js';
import { joinLines } from './lines.js';
import { openLog } from './log.js';
import { openShelf } from './shelf.js';
import { INDEX } from './volume.js';

const failingAs = (code) => (cause) => {
  throw Object.assign(new StationError(code), { cause });
};

async function openDisk({ files, flushed, now }, onChange) {
  const { log, lines, damaged } = await openLog(flushed, now);
  const shelf = await openShelf(files, lines, onChange);
  if (damaged.length > 0) await shelf.setAside('log', 1, joinLines(damaged));
  const grown = new Map(lines.map((line) => [line.volume, [line.generation, line.number]]));
  return { log, shelf, grown };
}

/** Reads volumes, holds some of them in memory, and writes to any number of them as one. */
export async function openVolumes(storage, onChange) {
  // `grown` has the sizes that the index has not been told of yet.
  const { log, shelf, grown } = await openDisk(storage, onChange).catch(failingAs('readFailed'));
  const held = new Map();
  const reading = new Map();

  // Readers of one volume share one read, so that none can finish late with an older state.
  function read(name) {
    if (held.has(name)) return held.get(name);
    if (!reading.has(name)) {
      const [generation, length] = held.get(INDEX)?.get('sizes', name) ?? [];
      const volume = shelf.read(name, generation && { generation, length });
      reading.set(
        name,
        volume.catch(failingAs('readFailed')).finally(() => reading.delete(name)),
      );
    }
    return reading.get(name);
  }

  /** Reads a volume and keeps it in `held`, where the last one used comes last. */
  async function hold(name) {
    const found = held.get(name) ?? (await read(name));
    const volume = held.get(name) ?? found;
    held.delete(name);
    held.set(name, volume);
    return volume;
  }

  /**
   * Before the log drops any rows, the index notes how long each file is and what `checkpoint`
   * gives. A file that later loses its end is then known to be damaged, and can be repaired.
   */
  function addCheckpoint(changes, checkpoint) {
    const sizes = Array.from(grown, ([name, size]) => ['sizes', name, size]);
    const own = changes.get(INDEX) ?? [];
    changes.set(INDEX, [...own, ...sizes, ['notes', 'checkpoint', checkpoint()]]);
  }

  /** Writes changes by volume name. `onProgress(fraction)` is awaited between the volumes. */
  async function write(changes, { checkpoint, onProgress }) {
    const seal = log.nextSeal(shelf.isBehind());
    if (seal.settled) addCheckpoint(changes, checkpoint);
    let steps = 0;
    const step = onProgress && (() => onProgress(Math.min(1, (steps += 1) / (2 * changes.size))));

    const lines = [];
    for (const [name, own] of changes) {
      lines.push((await hold(name)).lineFor(own));
      await step?.();
    }
    await log
      .append(
        lines.map((line) => line.text),
        seal,
      )
      .catch(failingAs('writeFailed'));

    if (seal.settled) grown.clear();
    for (const line of lines) {
      held.get(line.volume).apply(line, changes.get(line.volume));
      grown.set(line.volume, [line.generation, line.number]);
    }
    await shelf.file(lines, step);
  }

  return {
    held,
    read,
    hold,
    write,
    names: shelf.names,
    damage: shelf.damage,
    recentNames: () => [...grown.keys()],
  };
}
