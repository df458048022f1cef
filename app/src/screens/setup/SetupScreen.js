import { useRef } from 'react';
import { Button, Field, Notice, ProgressBar, Screen, Stack, Text } from '../../components';
import { useLocale, useStored } from '../../hooks';
import { useSetup } from '../../hooks/setup/useSetup';
import { AddressField } from './AddressField';
import { CredentialFields } from './CredentialFields';
import { LanguageSwitch } from './LanguageSwitch';
import { Welcome } from './Welcome';

function Connect({ form }) {
  const { t, reason } = useLocale();
  const { progress, failure } = form;
  const doing = progress && t(`setup.steps.${progress.step}`);
  return (
    <Stack gap="sm">
      {progress && (
        <>
          <ProgressBar label={doing} done={progress.done} total={progress.total} />
          <Text variant="secondary" align="center">
            {doing}
          </Text>
        </>
      )}
      {failure && <Notice tone="bad" title={reason(failure)} message={t('setup.failureHint')} />}
      <Button label={t(failure ? 'common.retry' : 'setup.connect')} {...form.button} />
    </Stack>
  );
}

export function SetupScreen() {
  const { t } = useLocale();
  const form = useSetup();
  const isDamaged = useStored((store) => !store.value('device') && store.damage().length > 0);
  const deviceName = useRef();
  const username = useRef();
  return (
    <Screen
      title={t('setup.title')}
      actions={<LanguageSwitch />}
      footer={<Connect form={form} />}
      narrow
    >
      <Welcome title={t('setup.welcome')} hint={t('setup.hint')} />
      {isDamaged && <Notice tone="bad" message={t('storage.linkLost')} />}
      <AddressField
        readOnly={form.isRepeat}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => deviceName.current.focus()}
        {...form.text('address')}
      />
      <Field
        ref={deviceName}
        label={t('setup.deviceName')}
        icon="phone-portrait-outline"
        placeholder={t('setup.deviceNameExample')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => username.current.focus()}
        {...form.text('deviceName')}
      />
      <CredentialFields ref={username} form={form} usernameLabel={t('setup.adminUsername')} />
    </Screen>
  );
}
