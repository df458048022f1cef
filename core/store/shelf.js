import groupBy from 'lodash/groupBy.js';
import noop from 'lodash/noop.js';
import sortBy from 'lodash/sortBy.js';
import { decodeLine, joinLines, splitLines } from './lines.js';
import { Volume } from './volume.js';

const FILE_NAME = /^([\w-]+)\.(\d+)\.jsonl$/;

const fileOf = (name, generation) => `${name}.${generation}.jsonl`;

/** A volume's whole lines by number. One written again after a power cut may be out of order. */
function linesIn(content, { name, generation }) {
  const lines = new Map();
  let endsTorn = false;
  for (const text of splitLines(content)) {
    const line = decodeLine(text);
    endsTorn = line?.volume !== name || line.generation !== generation;
    if (!endsTorn) lines.set(line.number, Object.assign(line, { text }));
  }
  return { lines, endsTorn };
}

/** The volumes' files, together with the lines of the log that the files may still lack. */
export function openShelf({ files, fileNames, log, setAside }) {
  const generations = new Map();
  const unchecked = new Map(Object.entries(groupBy(log.logged, 'volume')));
  const unfiled = new Map();
  const outdated = new Set();

  function noteGeneration(name, generation) {
    const known = generations.get(name) ?? generation;
    if (known !== generation) outdated.add(fileOf(name, Math.min(known, generation)));
    generations.set(name, Math.max(known, generation));
  }

  for (const fileName of fileNames) {
    const { 1: name, 2: generation } = FILE_NAME.exec(fileName) ?? [];
    if (name) noteGeneration(name, Number(generation));
  }
  for (const line of log.logged) noteGeneration(line.volume, line.generation);

  async function fetchFromLog(volume, wanted) {
    const fetched = [];
    for (const { seq } of wanted) {
      fetched.push(...linesIn((await log.textOf(seq)) ?? '', volume).lines.values());
    }
    return fetched;
  }

  /** `known` is the generation and line number that the volume is known to have reached. */
  async function read(name, known) {
    if (known) noteGeneration(name, known.generation);
    const generation = generations.get(name);
    const volume = new Volume(name, generation ?? 1);
    if (!generation) return volume;

    const isCurrent = (line) => line?.generation === generation;
    const logged = unchecked.get(name)?.filter(isCurrent) ?? [];
    const waiting = unfiled.get(name);
    const content = (await files.read(fileOf(name, generation))) ?? '';
    const { lines, endsTorn } = linesIn(content, volume);
    // Whole lines go after a torn end, or it would look like damage once the log has moved on.
    const wanted = logged.filter(({ number }) => endsTorn || !lines.has(number));
    const lacking = waiting ?? (await fetchFromLog(volume, wanted));
    if (unchecked.delete(name) && lacking.length > 0) unfiled.set(name, lacking);

    for (const line of lacking) lines.set(line.number, line);
    for (const line of sortBy([...lines.values()], 'number')) volume.apply(line);
    const reached = [known, logged.at(-1)].filter(isCurrent).map(({ number }) => number);
    volume.length = Math.max(1, volume.length, ...reached);
    volume.isDamaged = lines.size < volume.length || (endsTorn && lacking.length === 0);
    if (volume.isDamaged) await setAside(name, generation, content);
    return volume;
  }

  async function append(name, lines) {
    const text = joinLines(lines.map((line) => line.text));
    await files.append(fileOf(name, generations.get(name)), text);
    unfiled.delete(name);
  }

  /** Appends committed lines. What a file does not take stays in the log, and is tried again. */
  async function file(lines) {
    for (const line of lines) {
      noteGeneration(line.volume, line.generation);
      const earlier = line.number === 1 ? [] : (unfiled.get(line.volume) ?? []);
      unfiled.set(line.volume, [...earlier, line]);
    }
    await Promise.all(Array.from(unfiled, ([name, waiting]) => append(name, waiting).catch(noop)));
    if (unfiled.size > 0) return;
    for (const old of outdated) await files.remove(old).then(() => outdated.delete(old), noop);
  }

  return {
    read,
    file,
    names: () => [...generations.keys()],
    uncheckedNames: () => [...unchecked.keys()],
    isBehind: () => unchecked.size + unfiled.size > 0,
  };
}
