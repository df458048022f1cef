import { Button, Notice, Screen, Text } from '../../components';
import { useLocale, useStored } from '../../hooks';
import { useSignIn } from '../../hooks/setup/useSignIn';
import { CredentialFields } from './CredentialFields';
import { LanguageSwitch } from './LanguageSwitch';
import { Logo } from './Logo';
import { Welcome } from './Welcome';

export function SignInScreen() {
  const { t, code, inOneLine } = useLocale();
  const device = useStored((store) => store.value('device'));
  const form = useSignIn();
  return (
    <Screen title={t('signIn.title')} actions={<LanguageSwitch />} narrow noBack>
      <Logo />
      <Welcome title={t('signIn.welcome')} hint={t('signIn.hint')} />
      {form.expired && <Notice title={t('errors.unauthorized')} message={t('signIn.workKept')} />}
      <CredentialFields form={form} usernameLabel={t('signIn.username')} />
      <Button label={t('signIn.submit')} {...form.button} />
      <Text variant="caption" align="center">
        {inOneLine([code(device.code), device.name])}
      </Text>
    </Screen>
  );
}
