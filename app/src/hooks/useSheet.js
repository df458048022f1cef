import { fail } from '@fuel-station/core/errors.js';
import { useCallback } from 'react';
import { useApi } from './useApi';
import { useLoaded } from './useLoaded';
import { usePhone } from './usePhone';
import { useStored } from './useStored';

const asGone = (error) => (error.code === 'notFound' ? fail('shiftGone') : Promise.reject(error));

/** A shift with its records, kept live. One that the phone does not hold is `remote`. */
export function useSheet(shiftId) {
  const { store } = usePhone();
  const api = useApi();
  const held = useStored(() => (shiftId ? store.sheet(shiftId) : undefined));
  const isMissing = Boolean(shiftId) && !held;

  const { value, loading, error, reload } = useLoaded(
    useCallback(async () => {
      if (!isMissing) return undefined;
      const stored = await store.loadSheet(shiftId);
      return {
        sheet: stored ?? (await api.get(`/shifts/${shiftId}/sheet`).catch(asGone)),
        remote: !stored,
      };
    }, [api, store, shiftId, isMissing]),
  );

  return {
    sheet: held ?? value?.sheet,
    remote: value?.remote ?? false,
    loading: isMissing && loading,
    error,
    reload,
  };
}
