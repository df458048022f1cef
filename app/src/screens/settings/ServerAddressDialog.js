import { Dialog, PasswordField } from '../../components';
import { useLocale } from '../../hooks';
import { useServerMove } from '../../hooks/settings/useServerMove';
import { AddressField } from '../setup/AddressField';

export function ServerAddressDialog({ onClose }) {
  const { t } = useLocale();
  const form = useServerMove(onClose);
  return (
    <Dialog
      icon="server"
      title={t('settings.moveServer')}
      message={t('settings.moveServerHint')}
      actions={[{ label: t('setup.connect'), ...form.button }]}
      onClose={onClose}
    >
      <AddressField {...form.text('address')} />
      <PasswordField
        label={t('signIn.password')}
        onSubmitEditing={form.button.onPress}
        {...form.text('password')}
      />
    </Dialog>
  );
}
