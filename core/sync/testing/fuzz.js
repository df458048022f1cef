import fc from 'fast-check';
import isObject from 'lodash/isObject.js';
import set from 'lodash/set.js';
import { createSampler } from '../../sample/sampler.js';
import { master, MORNING_MS } from '../../testing/station.js';
import { entriesOf } from '../entries.js';

export const SEEDED = { seed: 1, numRuns: 300 };

export function sampleEntries({ pointId = 'p1', invoiceCount = 20 } = {}) {
  const sampler = createSampler({ master, seed: 7 });
  return entriesOf(sampler.nextShift({ pointId, openedAt: MORNING_MS, invoiceCount }).sheet);
}

const pathsIn = (value) =>
  Object.entries(isObject(value) ? value : {}).flatMap(([key, inner]) => [
    [key],
    ...pathsIn(inner).map((path) => [key, ...path]),
  ]);

const NEAR_MISSES = ['0', '-0.00', '23.3', '1e999999999', '10L', 'D00-1', '2027-01-05', 1e21, -1];
const anyValue = fc.oneof(
  fc.constantFrom(undefined, ...NEAR_MISSES),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Copies of a JSON value, each with one part replaced or left out. */
export const altered = (value) =>
  fc
    .tuple(fc.constantFrom(...pathsIn(value)), anyValue)
    .map(([path, part]) => JSON.parse(JSON.stringify(set(structuredClone(value), path, part))));

/** Copies of some bytes, each cut short or with one byte changed. */
export const damaged = (bytes) =>
  fc
    .tuple(fc.nat(bytes.length - 1), fc.nat(255))
    .map(([at, mask]) => (mask % 4 === 0 ? bytes.slice(0, at) : bytes.with(at, bytes[at] ^ mask)));
