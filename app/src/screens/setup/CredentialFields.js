import { useRef } from 'react';
import { ExactField, PasswordField } from '../../components';
import { useLocale } from '../../hooks';

export function CredentialFields({ form, usernameLabel, ref }) {
  const { t } = useLocale();
  const password = useRef();
  return (
    <>
      <ExactField
        ref={ref}
        label={usernameLabel}
        icon="person-outline"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => password.current.focus()}
        {...form.text('username')}
      />
      <PasswordField
        ref={password}
        label={t('signIn.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.button.onPress}
        {...form.text('password')}
      />
    </>
  );
}
