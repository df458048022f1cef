import { useDispatch } from 'react-redux';
import { useForm, useSettings, useUser } from '..';
import { moveServer } from '../../store/setup';

export function useServerMove(onDone) {
  const dispatch = useDispatch();
  const initial = { address: useSettings().serverUrl, username: useUser().username, password: '' };
  return useForm((_phone, values) => dispatch(moveServer(values)), {
    initial,
    onDone,
    guarded: false,
  });
}
