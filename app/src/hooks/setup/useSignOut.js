import { useDispatch } from 'react-redux';
import { signedOut } from '../../store/session';

/** Hands the phone to another user. What the last one sold goes on syncing. */
export function useSignOut() {
  const dispatch = useDispatch();
  return () => dispatch(signedOut());
}
