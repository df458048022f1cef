import noop from 'lodash/noop.js';
import { failingAs } from '../errors.js';
import { trackDamage } from './damage.js';
import { checksumOf, joinLines } from './lines.js';
import { openLog } from './log.js';
import { openShelf } from './shelf.js';
import { INDEX } from './volume.js';

/** Reads volumes, holds some of them in memory, and writes to any number of them as one. */
export async function openVolumes({ files, flushed, now }, onDamage) {
  const opening = Promise.all([openLog(flushed, now), files.list()]);
  const [log, fileNames] = await opening.catch(failingAs('readFailed'));
  const damage = trackDamage(files, fileNames, onDamage);
  const shelf = openShelf({ files, fileNames, log, setAside: damage.setAside });
  const badHeads = joinLines(log.damaged);
  const isLogDamaged =
    log.damaged.length > 0 && (await damage.setAside('log', checksumOf(badHeads), badHeads));

  const held = new Map();
  const reading = new Map();
  const toHold = new Set();
  // The last line of each volume that has grown since the index was told.
  const grown = new Map(log.logged.map((line) => [line.volume, [line.generation, line.number]]));

  async function readFromShelf(name) {
    const [generation, number] = held.get(INDEX)?.get('ends', name) ?? [];
    try {
      const volume = await shelf.read(name, generation && { generation, number });
      if (toHold.has(name)) held.set(name, volume);
      return volume;
    } finally {
      reading.delete(name);
      toHold.delete(name);
    }
  }

  // Readers of one volume share one read, so that no file is read while a commit adds to it.
  async function read(name) {
    if (held.has(name)) return held.get(name);
    if (!reading.has(name)) reading.set(name, readFromShelf(name).catch(failingAs('readFailed')));
    return reading.get(name);
  }

  /** Reads a volume and keeps it in `held`, where the last one used comes last. */
  function hold(name) {
    const volume = held.get(name);
    if (held.delete(name)) held.set(name, volume);
    else toHold.add(name);
    return read(name);
  }

  /**
   * Before the log drops any rows, the index notes where each file ends and what `checkpoint`
   * gives. A file that later loses its end is then known to be damaged, and can be repaired.
   */
  function addCheckpoint(changes, checkpoint) {
    const ends = Array.from(grown, ([name, end]) => ['ends', name, end]);
    const own = changes.get(INDEX) ?? [];
    changes.set(INDEX, [...own, ...ends, ['notes', 'checkpoint', checkpoint()]]);
  }

  /** Writes changes, given by volume name. Memory follows the log, and the files follow memory. */
  async function write(changes, checkpoint) {
    for (const name of changes.keys()) await hold(name);
    const seal = log.nextSeal(shelf.isBehind());
    if (seal.settled) addCheckpoint(changes, checkpoint);
    const lines = Array.from(changes, ([name, own]) => held.get(name).lineFor(own));
    await log.append(lines, seal).catch(failingAs('writeFailed'));

    if (seal.settled) grown.clear();
    for (const line of lines) {
      held.get(line.volume).apply(line, changes.get(line.volume));
      grown.set(line.volume, [line.generation, line.number]);
    }
    await shelf.file(lines);
  }

  /** Finds out which of the log's lines the files lack. Until then the log drops nothing. */
  async function checkFiles() {
    for (const name of shelf.uncheckedNames()) await read(name).catch(noop);
  }

  return { held, read, hold, write, checkFiles, damage, isLogDamaged, names: shelf.names };
}
