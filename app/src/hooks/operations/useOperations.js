import { createOperationList } from '@fuel-station/core/operations/list.js';
import { pacer } from '@fuel-station/core/pace.js';
import noop from 'lodash/noop';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useApi, usePhone } from '..';

/** The live list for some filters: `{ operations, loading, hasMore, error, loadMore }`. */
export function useOperations(filters) {
  const { store } = usePhone();
  const { get } = useApi();
  const list = useMemo(
    () => createOperationList({ store, get, pause: pacer(noop) }, filters),
    [store, get, filters],
  );
  const state = useSyncExternalStore(list.subscribe, list.state);
  useEffect(() => {
    list.loadMore();
  }, [list]);
  return { ...state, loadMore: list.loadMore };
}
