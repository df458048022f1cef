import { ExactField } from '../../components';
import { useLocale } from '../../hooks';

export function AddressField(props) {
  const { t } = useLocale();
  return (
    <ExactField
      label={t('setup.address')}
      icon="server-outline"
      placeholder="https://station.example.com"
      inputMode="url"
      {...props}
    />
  );
}
