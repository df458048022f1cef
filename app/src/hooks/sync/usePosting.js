import { SCHEMAS } from '@fuel-station/core/records/index.js';
import { useCallback } from 'react';
import { useApi, useLoaded, useWorkplace } from '..';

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

/** What has not reached the branch's books: `{ books, refusals }`, from the server. */
export function usePosting() {
  const api = useApi();
  const { branchId } = useWorkplace();
  return useLoaded(
    useCallback(async () => {
      const [books, refusals] = await Promise.all([
        api.get('/books/status', { branchId }),
        refusalsOf(api, { branchId }),
      ]);
      return { books, refusals };
    }, [api, branchId]),
  );
}
