import omit from 'lodash/omit.js';

/** A record with just these flags, of which the false ones are left out. */
export function flagged(record, candidates) {
  const flags = candidates.filter(Boolean);
  if (flags.length > 0) return { ...record, flags };
  return record.flags ? omit(record, 'flags') : record;
}
