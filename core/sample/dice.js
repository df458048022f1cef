import { v4 } from 'uuid';

/** Numbers from 0 up to 1 that repeat for a seed: a small counting generator, 128 bits wide. */
export function seededRandom(seed) {
  let [a, b, c, count] = [0x9e3779b9, seed | 0, 0x243f6a88, 1];
  function next() {
    const drawn = (a + b + count++) | 0;
    a = b ^ (b >>> 9);
    b = (c + (c << 3)) | 0;
    c = (((c << 21) | (c >>> 11)) + drawn) | 0;
    return (drawn >>> 0) / 2 ** 32;
  }
  // Seeds that are close give close first draws.
  for (let i = 0; i < 16; i++) next();
  return next;
}

export function createDice(seed) {
  const random = seededRandom(seed);
  const between = (low, high) => low + Math.floor(random() * (high - low + 1));
  const bytes = new Uint8Array(16);
  return {
    between,
    chance: (odds) => random() < odds,
    pick: (items) => items[between(0, items.length - 1)],
    uuid: () => v4({ random: bytes.map(() => random() * 256) }),
  };
}
