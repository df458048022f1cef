import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, Card, SectionTitle, Stack, SwitchRow } from '../../components';
import { useLocale, useMay, useSettings, useWorkplace } from '../../hooks';
import { useSaveSettings } from '../../hooks/settings/useSaveSettings';
import { ServerAddressDialog } from './ServerAddressDialog';
import { ChoiceCard, LinkCard } from './SettingCards';

function TaxCard({ onSave }) {
  const { t } = useLocale();
  const { priceInclTax } = useSettings();
  const { company } = useWorkplace();
  const isSet = priceInclTax !== undefined;
  return (
    <Card>
      <SwitchRow
        label={t('settings.priceInclTax.title')}
        hint={t(isSet ? 'settings.priceInclTax.setHere' : 'settings.priceInclTax.fromCompany')}
        value={priceInclTax ?? company.priceInclTax}
        disabled={!onSave}
        onChange={(value) => onSave({ priceInclTax: value })}
      />
      {isSet && onSave && (
        <Button
          small
          kind="secondary"
          label={t('settings.priceInclTax.followCompany')}
          onPress={() => onSave({ priceInclTax: undefined })}
        />
      )}
    </Card>
  );
}

export function PhoneSettings() {
  const { t, code, inOneLine } = useLocale();
  const navigation = useNavigation();
  const { fieldOrder, syncMode, autoPrint, serverUrl } = useSettings();
  const { saveDevice } = useSaveSettings();
  const [isMoving, setMoving] = useState(false);
  const isAdmin = useMay('administer');
  const forAdmin = (action) => (isAdmin ? action : undefined);
  const onSave = forAdmin(saveDevice);

  return (
    <Stack>
      <SectionTitle title={t('settings.phone')} hint={t('settings.phoneHint')} />
      <LinkCard
        title={t('settings.fieldOrder.title')}
        value={inOneLine(fieldOrder.map((field) => t(`settings.fields.${field}`)))}
        onPress={forAdmin(() => navigation.navigate('FieldOrder'))}
      />
      <TaxCard onSave={onSave} />
      <ChoiceCard
        setting="syncMode"
        hint={t(`settings.syncMode.${syncMode}Hint`)}
        onSave={onSave}
      />
      <ChoiceCard setting="printerKind" onSave={onSave} />
      <ChoiceCard setting="paperMm" onSave={onSave} />
      <Card>
        <SwitchRow
          label={t('settings.autoPrint.title')}
          hint={t('settings.autoPrint.hint')}
          value={autoPrint}
          disabled={!isAdmin}
          onChange={(value) => onSave({ autoPrint: value })}
        />
      </Card>
      <LinkCard
        title={t('setup.address')}
        value={code(serverUrl)}
        onPress={forAdmin(() => setMoving(true))}
      />
      {isAdmin && (
        <LinkCard
          title={t('settings.backup')}
          value={t('settings.backupHint')}
          onPress={() => navigation.navigate('Backup')}
        />
      )}
      {isMoving && <ServerAddressDialog onClose={() => setMoving(false)} />}
    </Stack>
  );
}
