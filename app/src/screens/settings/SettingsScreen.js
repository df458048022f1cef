import { Card, Grid, Row, Screen, SectionTitle } from '../../components';
import { useLocale, useStored } from '../../hooks';
import { appVersion } from '../../services/device';
import { OwnSettings } from './OwnSettings';
import { PhoneSettings } from './PhoneSettings';

export function SettingsScreen() {
  const { t, code } = useLocale();
  const device = useStored((store) => store.value('device'));
  return (
    <Screen title={t('settings.title')}>
      <Grid columns={1} gap="gutter">
        <OwnSettings />
        <PhoneSettings />
      </Grid>
      <SectionTitle title={t('settings.about')} />
      <Card>
        <Row label={t('settings.deviceCode')} value={code(device.code)} />
        <Row label={t('setup.deviceName')} value={device.name} />
        <Row label={t('settings.version')} value={code(appVersion)} />
      </Card>
    </Screen>
  );
}
