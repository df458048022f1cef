import { useNavigation, usePreventRemove } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useDispatch, useSelector } from 'react-redux';
import { useDialog, useLocale } from '..';
import { signIn } from '../../store/signIn';
import { useForm } from './useForm';

export function useSignIn() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const { t, reason } = useLocale();
  const { user, expired } = useSelector(({ session }) => session);
  // The screens beneath belong to the session that has ended.
  usePreventRemove(expired, noop);

  async function offerSetup(error) {
    const question = {
      title: t('signIn.revoked'),
      message: reason(error),
      confirmLabel: t('signIn.setUpAgain'),
    };
    if (await confirm(question)) navigation.navigate('Setup');
  }

  const form = useForm({ username: user?.username ?? '', password: '' }, (_phone, values) =>
    dispatch(signIn(values)).catch((error) => {
      if (error.code !== 'deviceRevoked') throw error;
      return offerSetup(error);
    }),
  );

  return { ...form, expired };
}
