import { masterOf } from '@fuel-station/core/phone/phone.js';
import { use, useEffect, useLayoutEffect, useReducer, useRef } from 'react';
import { shallowEqual } from 'react-redux';
import { StationContext } from '../providers/contexts';

/** Reads the phone's tables, and renders again when a write changes what was read. */
export function useStored(read) {
  const { store } = use(StationContext);
  const [, renderAgain] = useReducer((count) => count + 1, 0);
  const value = read(store);
  const shown = useRef();
  useLayoutEffect(() => {
    shown.current = { read, value };
  });

  useEffect(() => {
    function check() {
      if (!shallowEqual(shown.current.read(store), shown.current.value)) renderAgain();
    }
    check();
    return store.subscribe(check);
  }, [store]);

  return value;
}

export const useMaster = () => useStored(masterOf);
