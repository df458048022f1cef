import groupBy from 'lodash/groupBy.js';
import noop from 'lodash/noop.js';
import sortBy from 'lodash/sortBy.js';
import { decodeLine, joinLines, splitLines } from './lines.js';
import { shiftIdIn, Volume } from './volume.js';

const FILE_NAME = /^([\w-]+)\.(\d+)\.(jsonl|damaged)$/;

const fileOf = (name, generation, ending = 'jsonl') => `${name}.${generation}.${ending}`;

function reportOf(name, generation) {
  const shiftId = shiftIdIn(name);
  return { file: fileOf(name, generation, 'damaged'), part: shiftId ? 'shift' : name, shiftId };
}

/** A file's whole lines by number. A line written again after a power cut may be out of order. */
function linesIn(content, { name, generation }) {
  const lines = new Map();
  let endsTorn = false;
  for (const text of splitLines(content)) {
    const line = decodeLine(text);
    endsTorn = line?.volume !== name || line.generation !== generation;
    if (!endsTorn) lines.set(line.number, { ...line, text });
  }
  return { lines, endsTorn };
}

/** The volumes' files, together with the lines of the log that the files may still lack. */
export async function openShelf(files, loggedLines, onDamage) {
  const generations = new Map();
  const unfiled = new Map(Object.entries(groupBy(loggedLines, 'volume')));
  const outdated = new Set();
  let damage = [];

  function noteGeneration(name, generation) {
    const known = generations.get(name) ?? generation;
    if (known !== generation) outdated.add(fileOf(name, Math.min(known, generation)));
    generations.set(name, Math.max(known, generation));
  }

  for (const file of await files.list()) {
    const [, name, generation, ending] = FILE_NAME.exec(file) ?? [];
    if (ending === 'jsonl') noteGeneration(name, Number(generation));
    if (ending === 'damaged') damage.push(reportOf(name, generation));
  }
  for (const line of loggedLines) noteGeneration(line.volume, line.generation);

  async function setAside(name, generation, content) {
    const report = reportOf(name, generation);
    if (damage.some(({ file }) => file === report.file)) return;
    damage = [...damage, report];
    // With no room for the copy, the damage is found and reported again at the next start.
    await files.write(report.file, content).catch(noop);
    onDamage();
  }

  /** `known` is the generation and length that the volume is known to have reached. */
  async function read(name, known) {
    if (known) noteGeneration(name, known.generation);
    const generation = generations.get(name);
    const volume = new Volume(name, generation ?? 1);
    if (!generation) return volume;

    const logged = (unfiled.get(name) ?? []).filter((line) => line.generation === generation);
    const content = (await files.read(fileOf(name, generation))) ?? '';
    const { lines, endsTorn } = linesIn(content, volume);
    const lacking = logged.filter(({ number }) => endsTorn || !lines.has(number));
    if (lacking.length > 0) unfiled.set(name, lacking);
    else unfiled.delete(name);

    for (const line of lacking) lines.set(line.number, line);
    for (const line of sortBy([...lines.values()], 'number')) volume.apply(line);
    if (known?.generation === generation) volume.length = Math.max(volume.length, known.length);
    volume.isDamaged = lines.size < Math.max(volume.length, 1) || (endsTorn && logged.length === 0);
    if (volume.isDamaged) await setAside(name, generation, content);
    return volume;
  }

  /** Appends committed lines. What a file does not take stays in the log, and is tried again. */
  async function file(lines, afterEach) {
    for (const line of lines) {
      noteGeneration(line.volume, line.generation);
      const earlier = line.number === 1 ? [] : (unfiled.get(line.volume) ?? []);
      unfiled.set(line.volume, [...earlier, line]);
    }
    for (const [name, waiting] of [...unfiled]) {
      const text = joinLines(waiting.map((line) => line.text));
      await files
        .append(fileOf(name, generations.get(name)), text)
        .then(() => unfiled.delete(name), noop);
      await afterEach?.();
    }
    for (const old of outdated) await files.remove(old).then(() => outdated.delete(old), noop);
  }

  return {
    read,
    file,
    setAside,
    names: () => [...generations.keys()],
    isBehind: () => unfiled.size > 0,
    damage: () => damage,
  };
}
