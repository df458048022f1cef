import { SCHEMAS } from '@fuel-station/core/records/index.js';
import { queueIdOf } from '@fuel-station/core/sync/queue.js';
import { useCallback } from 'react';
import { useApi, useLoaded, usePhone, useWorkplace } from '..';

// A refused copy can hold anything. It is shown only where it has the shape of a record.
const withReadableRecord = (refusal) => ({
  ...refusal,
  record: SCHEMAS[refusal.entity]?.safeParse(refusal.record).data,
});

async function refusalsOf(api, query) {
  const { items, next } = await api.get('/refusals', query);
  const later = next ? await refusalsOf(api, { ...query, after: next }) : [];
  return [...items.map(withReadableRecord), ...later];
}

/** What has not reached the branch's books, as the server knows it. */
export function usePosting() {
  const api = useApi();
  const { store } = usePhone();
  const { branchId } = useWorkplace();
  return useLoaded(
    useCallback(async () => {
      const [books, refusals] = await Promise.all([
        api.get('/books/status', { branchId }),
        refusalsOf(api, { branchId }),
      ]);
      const isElsewhere = ({ entity, id }) => !store.queueItem(queueIdOf(entity, id));
      return { books, refusals, refusedElsewhere: refusals.filter(isElsewhere).length };
    }, [api, store, branchId]),
  );
}
