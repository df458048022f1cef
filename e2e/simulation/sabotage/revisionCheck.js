import { sameContent } from '#core/records/revisions.js';

export * from '#core/records/revisions.js';

/** Whichever copy comes last wins. */
export const reconcile = (_, stored, incoming) =>
  stored && sameContent(stored, incoming)
    ? { outcome: 'same', record: stored }
    : { outcome: 'stored', record: incoming };
