import noop from 'lodash/noop.js';
import sortBy from 'lodash/sortBy.js';
import { seededRandom } from '../sample/dice.js';

/** How long a phone may keep written bytes in memory before they reach its flash. */
const WRITE_BACK_MS = 35_000;

const NO_BYTES = Buffer.alloc(0);

/**
 * A phone's storage, with its faults. `files` and `flushed` are what `openStore` takes; after
 * `kill()` or `powerCut()` the earlier ones are dead, so take them again to reopen the store.
 * With `flushes: false` the flushed log is no safer than the files.
 */
export function createDisk({ seed = 1, now = () => 0, flushes = true } = {}) {
  const random = seededRandom(seed);
  const upTo = (limit) => Math.floor(random() * (limit + 1));
  const durable = { files: new Map(), rows: new Map() };
  let visible = { files: new Map(), rows: new Map() };
  let unflushed = [];
  let writesUntilCut = Infinity;
  let full = {};
  let handles;
  let time;

  function writeBack() {
    time = now();
    while (unflushed.length > 0 && time - unflushed[0].at >= WRITE_BACK_MS) {
      unflushed.shift().apply(durable);
    }
  }

  function change(write) {
    write.apply(visible);
    if (write.part === 'flushed' && flushes) write.apply(durable);
    else unflushed.push({ ...write, at: time });
  }

  // A file is a chain of chunks, so that an append does not copy it.
  const chunksOf = (file) => {
    const chunks = [];
    for (let link = file; link; link = link.before) chunks.push(link.bytes);
    return chunks.reverse();
  };

  /** What a power cut leaves of unflushed bytes: a start, perhaps filled up with zeros. */
  function torn(bytes) {
    const kept = bytes.subarray(0, upTo(bytes.length));
    return random() < 0.5 ? kept : Buffer.concat([kept], bytes.length);
  }

  function writeFile(name, bytes, { append }) {
    const put = (image, written) =>
      image.files.set(name, { bytes: written, before: append && image.files.get(name) });
    change({
      part: 'files',
      apply: (image) => put(image, bytes),
      tear: (image) => put(image, torn(bytes)),
    });
  }

  function kill() {
    writesUntilCut = Infinity;
    handles = connect();
  }

  function powerCut() {
    writeBack();
    // The log is a database: without its flush it loses its last commits, but each one whole.
    let rowWritesKept = upTo(unflushed.filter(({ part }) => part === 'flushed').length);
    for (const { part, apply, tear } of unflushed) {
      if (part === 'files') [apply, tear, undefined][upTo(2)]?.(durable);
      else if (rowWritesKept-- > 0) apply(durable);
    }
    unflushed = [];
    visible = { files: new Map(durable.files), rows: new Map(durable.rows) };
    disk.powerCuts += 1;
    kill();
  }

  function connect() {
    const whileAlive =
      (call) =>
      async (...args) => {
        if (handles !== own) throw new Error('The app is no longer running.');
        return call(...args);
      };

    const writing = (part, write, whenFull) =>
      whileAlive((...args) => {
        writeBack();
        disk.writes += 1;
        writesUntilCut -= 1;
        const isCut = writesUntilCut < 0;
        if (full[part] && whenFull) whenFull(...args);
        else if (!isCut || random() < 0.5) write(...args);
        if (isCut) {
          powerCut();
          throw new Error('The power was cut.');
        }
        if (full[part] && whenFull) throw new Error('No space left on device');
      });

    const writingFile = (options) =>
      writing(
        'files',
        (name, text) => writeFile(name, Buffer.from(text), options),
        (name, text) =>
          writeFile(
            name,
            random() < 0.5 ? NO_BYTES : Buffer.from(text).subarray(0, upTo(text.length)),
            options,
          ),
      );

    const changeRows = (apply) => change({ part: 'flushed', apply: ({ rows }) => apply(rows) });

    const own = {
      files: {
        list: whileAlive(() => [...visible.files.keys()]),
        read: whileAlive((name) => {
          const file = visible.files.get(name);
          return file && Buffer.concat(chunksOf(file)).toString();
        }),
        append: writingFile({ append: true }),
        write: writingFile({ append: false }),
        remove: writing('files', (name) =>
          change({ part: 'files', apply: ({ files }) => files.delete(name) }),
        ),
      },
      flushed: {
        heads: whileAlive(() =>
          sortBy(
            Array.from(visible.rows, ([seq, { head }]) => ({ seq, head })),
            'seq',
          ),
        ),
        text: whileAlive((seq) => visible.rows.get(seq)?.text),
        put: writing(
          'flushed',
          (seq, head, text) => changeRows((rows) => rows.set(seq, { head, text })),
          noop,
        ),
        keep: writing('flushed', (first, last) =>
          changeRows((rows) =>
            rows.forEach((_, seq) => (seq < first || seq > last) && rows.delete(seq)),
          ),
        ),
      },
    };
    return own;
  }

  const disk = {
    writes: 0,
    powerCuts: 0,
    get files() {
      return handles.files;
    },
    get flushed() {
      return handles.flushed;
    },
    /** Ends the app. What it wrote is still on its way to the flash. */
    kill,
    /** Each write of the last `WRITE_BACK_MS` that was not flushed is kept, torn or undone. */
    powerCut,
    /** Lets `count` more writes through, and cuts the power during the next. */
    cutPowerAfter(count) {
      writesUntilCut = count;
    },
    /** Makes writes fail: all of them, or only those of `{ files }` or `{ flushed }`. */
    fill(parts = { files: true, flushed: true }) {
      full = parts;
    },
    free() {
      full = {};
    },
  };
  kill();
  return disk;
}
