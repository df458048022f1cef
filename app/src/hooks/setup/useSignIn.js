import { useNavigation, usePreventRemove } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useDispatch, useSelector } from 'react-redux';
import { useDialog, useForm, useLocale } from '..';
import { signIn } from '../../store/signIn';

export function useSignIn() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const { t, reason } = useLocale();
  const { user, expired } = useSelector(({ session }) => session);
  // The screens beneath belong to the session that has ended.
  usePreventRemove(expired, noop);

  async function offerSetup(error) {
    if (error.code !== 'deviceRevoked') throw error;
    const question = {
      title: t('signIn.revoked'),
      message: reason(error),
      confirmLabel: t('signIn.setUpAgain'),
    };
    if (await confirm(question)) navigation.navigate('Setup');
  }

  const form = useForm((_phone, values) => dispatch(signIn(values)).catch(offerSetup), {
    initial: { username: user?.username ?? '', password: '' },
    guarded: false,
  });

  return { ...form, expired };
}
