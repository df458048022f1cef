import { encodeLine } from './lines.js';

export const INDEX = 'index';
export const STATE = 'state';
export const MASTER = 'master';

/** A shift's table of its unproven queue items. Nothing in a record tells that it came in a file. */
export const UNPROVEN = 'unproven';

const SHIFT = 'shift-';
const SMALL_FILE_LENGTH = 64_000;
// Every start reads the index, and one long line reads faster than many short ones.
const MOST_INDEX_LINES = 20;

export const shiftVolume = (shiftId) => SHIFT + shiftId;

export const shiftIdIn = (name) => (name.startsWith(SHIFT) ? name.slice(SHIFT.length) : undefined);

/** The master data is large and rarely changes, so it is not rewritten with the queue. */
export const volumeOfValue = (key) => (key === 'master' ? MASTER : STATE);

// With no iterators, which are slow in code that runs once at start, and on Hermes always.
function applyTo({ tables, lists }, changes) {
  changes.forEach(({ 0: table, 1: key, 2: value }) => {
    const rows = (tables[table] ??= new Map());
    if (value === undefined) rows.delete(key);
    else rows.set(key, value);
    lists[table] = undefined;
  });
}

const changesMaking = (tables) =>
  Object.entries(tables).flatMap(([table, rows]) =>
    Array.from(rows, ([key, value]) => [table, key, value]),
  );

/**
 * The tables that share a file. Each of its numbered lines holds changes: `[table, key, value]`,
 * with no value for a removal. A new `generation` is a new file, whose first line holds every row.
 */
export class Volume {
  tables = {};
  lists = {};
  characters = 0;
  changeCount = 0;
  isDamaged = false;

  constructor(name, generation) {
    this.name = name;
    this.generation = generation;
    this.length = 0;
  }

  get(table, key) {
    return this.tables[table]?.get(key);
  }

  /** A table's rows, oldest first. It is the same array until the table changes. */
  list(table) {
    return (this.lists[table] ??= Array.from(this.tables[table]?.values() ?? []));
  }

  clear() {
    this.tables = {};
    this.lists = {};
  }

  /** Whether the file has too many lines, or a third of it would be rows replaced or removed. */
  isWastefulWith(changes, text) {
    if (this.length === 0 || this.characters + text.length < SMALL_FILE_LENGTH) return false;
    if (this.name === INDEX && this.length >= MOST_INDEX_LINES) return true;
    let rows = Object.values(this.tables).reduce((count, table) => count + table.size, 0);
    for (const [table, key, value] of changes) {
      rows += Number(value !== undefined) - Number(this.get(table, key) !== undefined);
    }
    return this.changeCount + changes.length > 1.5 * rows;
  }

  /** The line that would record `changes`. The volume stays as it is until the line is applied. */
  lineFor(changes) {
    const appended = this.line(this.generation, this.length + 1, changes);
    if (!this.isDamaged && !this.isWastefulWith(changes, appended.text)) return appended;
    const next = new Volume(this.name, this.generation + 1);
    applyTo(next, [...changesMaking(this.tables), ...changes]);
    return next.line(next.generation, 1, changesMaking(next.tables));
  }

  line(generation, number, changes) {
    const line = { volume: this.name, generation, number, changes };
    return Object.assign(line, { text: encodeLine(line) });
  }

  /** Takes in a line that was written. `news` are those of its changes that the volume lacks. */
  apply({ generation, number, changes, text }, news = changes) {
    if (generation > this.generation) {
      Object.assign(this, { generation, characters: 0, changeCount: 0, isDamaged: false });
    }
    this.length = number;
    this.characters += text.length;
    this.changeCount += changes.length;
    applyTo(this, news);
  }
}
