import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import split from 'split2';

async function* asLines(values) {
  for await (const value of values) yield `${JSON.stringify(value)}\n`;
}

/** Writes values as gzipped JSON lines. The file gets its name only once it is whole. */
export async function writeValues(path, values) {
  const partial = `${path}.partial`;
  try {
    await pipeline(
      asLines(values),
      createGzip(),
      createWriteStream(partial, { mode: 0o600, flush: true }),
    );
    await rename(partial, path);
  } finally {
    await rm(partial, { force: true });
  }
}

/** The values of such a file. Damage shows at the latest at its end, where gzip's checksum is. */
export async function* readValues(path) {
  const values = split(JSON.parse);
  pipeline(createReadStream(path), createGunzip(), values).catch((error) => values.destroy(error));
  try {
    yield* values;
  } catch (cause) {
    if (cause.syscall) throw cause;
    throw new Error(`"${path}" is damaged, or is not a server's backup.`, { cause });
  }
}
