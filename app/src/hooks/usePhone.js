import { use, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { StationContext } from '../providers/contexts';
import { newId } from '../services/random';
import { useUser } from './useUser';

/** What core's phone actions take as their first argument. */
export function usePhone() {
  const { store, now } = use(StationContext);
  const user = useUser();
  const priceInclTax = useSelector(({ settings }) => settings.device.priceInclTax);
  return useMemo(
    () => ({ store, user, now, newId, priceInclTax }),
    [store, user, now, priceInclTax],
  );
}
