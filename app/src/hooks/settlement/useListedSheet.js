import { useCallback } from 'react';
import { useLoaded, usePhone, useStored } from '..';

/** Like `useSheet`, for a list that has more shifts than the store keeps in memory. */
export function useListedSheet(shiftId) {
  const { store } = usePhone();
  const held = useStored(() => store.sheet(shiftId));
  const { value, error } = useLoaded(
    useCallback(() => held ?? store.readSheet(shiftId), [held, store, shiftId]),
  );
  return { sheet: held ?? value, error };
}
