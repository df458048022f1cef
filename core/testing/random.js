import { createHash } from 'node:crypto';

/** Like `Math.random`, but the same seed gives the same numbers. */
export function seededRandom(seed) {
  let drawn = 0;
  return () => createHash('sha1').update(`${seed}:${drawn++}`).digest().readUInt32BE() / 2 ** 32;
}
