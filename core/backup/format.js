import CryptoJS from 'crypto-js/core.js';
import 'crypto-js/lib-typedarrays.js';
import 'crypto-js/sha256.js';
import { fail } from '../errors.js';

// A backup is one JSON document, laid out so that it can be written and read a line at a time:
//   {"format":"fuel-station-backup","schemaVersion":1,…,"sheets":[
//   {…a shift with its records…}
//   ,{…}
//   ],"checksum":"…"}
// The checksum is the SHA-256 of the lines before it, without their line ends.

export const SCHEMA_VERSION = 1;
const MAX_BACKUP_MB = 1000;

const MB = 1_000_000;
const MAX_LINE_LENGTH = 50 * MB;
const PIECE_BYTES = 65_536;
const FORMAT = 'fuel-station-backup';
const VERSION = /"schemaVersion":\s*(\d+)/;
const CLOSING = /^\],"checksum":"(\w*)"\}$/;

function requireSize(bytes) {
  if (bytes > MAX_BACKUP_MB * MB) fail('backupTooLarge', { limit: MAX_BACKUP_MB });
}

/** Hashing is slow on a phone, so `pause` is awaited after each small piece. */
function startChecksum(pause) {
  const hash = CryptoJS.algo.SHA256.create();
  return {
    async add(line) {
      const bytes = new TextEncoder().encode(line);
      for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
        hash.update(CryptoJS.lib.WordArray.create(bytes.subarray(start, start + PIECE_BYTES)));
        await pause();
      }
      return bytes.length;
    },
    finish: () => hash.finalize().toString(),
  };
}

/** Writes a backup through `append(text)`, and gives its checksum. */
export async function writeBackup({ head, sheets }, append, pause) {
  const checksum = startChecksum(pause);
  let size = 0;
  async function writeLine(line) {
    size += await checksum.add(line);
    requireSize(size + MB);
    await append(`${line}\n`);
  }

  const opening = { format: FORMAT, schemaVersion: SCHEMA_VERSION, ...head, sheets: [] };
  await writeLine(JSON.stringify(opening).slice(0, -']}'.length));
  let comma = '';
  for await (const sheet of sheets) {
    await writeLine(comma + JSON.stringify(sheet));
    comma = ',';
  }
  const sum = checksum.finish();
  await append(`],"checksum":"${sum}"}\n`);
  return sum;
}

function checkOpening(text) {
  if (!text.includes(`"${FORMAT}"`)) fail('backupForeign');
  const [, version] = VERSION.exec(text) ?? fail('backupDamaged');
  if (Number(version) > SCHEMA_VERSION) fail('backupNewer');
}

async function* linesOf(file, onProgress) {
  requireSize(file.size);
  const decoder = new TextDecoder();
  let unfinished = '';
  for (let start = 0; start === 0 || start < file.size; start += PIECE_BYTES) {
    const isLast = start + PIECE_BYTES >= file.size;
    const text = decoder.decode(await file.read(start, PIECE_BYTES), { stream: !isLast });
    if (start === 0) checkOpening(text);
    const lines = text.split(/[\r\n]/);
    lines[0] = unfinished + lines[0];
    unfinished = isLast ? '' : lines.pop();
    if (unfinished.length > MAX_LINE_LENGTH) fail('backupDamaged');
    await onProgress(start / file.size);
    yield* lines.map((line) => line.trim()).filter(Boolean);
  }
}

/**
 * Refuses, by its cause, any file but a whole backup that this version can read.
 * A file is `{ size, read(start, length) }`, and `onProgress(fraction)` is awaited often.
 */
export async function verifyBackup(file, onProgress) {
  let done = 0;
  const checksum = startChecksum(() => onProgress(done));
  let stated;
  for await (const line of linesOf(file, (fraction) => onProgress((done = fraction)))) {
    if (stated !== undefined) fail('backupDamaged');
    if (line.includes('"checksum":')) [, stated] = CLOSING.exec(line) ?? fail('backupDamaged');
    else await checksum.add(line);
  }
  if (stated === undefined) fail('backupIncomplete');
  if (stated !== checksum.finish()) fail('backupDamaged');
}

function parse(json) {
  try {
    return JSON.parse(json);
  } catch {
    return fail('backupDamaged');
  }
}

/** A verified backup as it was written: its `head`, and its `sheets` one at a time. */
export async function readBackup(file, onProgress) {
  const lines = linesOf(file, onProgress);
  const head = parse(`${(await lines.next()).value}]}`);
  async function* sheets() {
    for await (const line of lines) if (!CLOSING.test(line)) yield parse(line.replace(/^,/, ''));
  }
  return { head, sheets: sheets() };
}
