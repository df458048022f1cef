import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { askServer } from '../store/signIn';

/** Reads from the server as the signed-in user. */
export function useApi() {
  const dispatch = useDispatch();
  return useMemo(() => ({ get: (path, query) => dispatch(askServer(path, query)) }), [dispatch]);
}
