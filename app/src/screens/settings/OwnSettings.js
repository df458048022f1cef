import { Card, Chips, Dropdown, SectionTitle, Segmented, Stack } from '../../components';
import { useLocale, useSettings } from '../../hooks';
import { useSaveSettings } from '../../hooks/settings/useSaveSettings';
import { useDefaultChoices } from '../../hooks/useSettings';
import { LANGUAGES } from '../../locales';
import { ChoiceCard } from './SettingCards';

const MOST_SEGMENTS = 3;
const LanguagePicker = LANGUAGES.length > MOST_SEGMENTS ? Chips : Segmented;

export function OwnSettings() {
  const { t, options } = useLocale();
  const settings = useSettings();
  const choices = useDefaultChoices();
  const { saveOwn } = useSaveSettings();
  return (
    <Stack>
      <SectionTitle title={t('settings.own')} hint={t('settings.ownHint')} />
      <Card title={t('settings.language')}>
        <LanguagePicker
          label={t('settings.language')}
          options={LANGUAGES}
          value={settings.language}
          onChange={(language) => saveOwn({ language })}
        />
      </Card>
      <ChoiceCard setting="digits" onSave={saveOwn} />
      {Object.entries(choices).map(([setting, rows]) => (
        <Card key={setting} title={t(`settings.${setting}`)}>
          <Dropdown
            accessibilityLabel={t(`settings.${setting}`)}
            noneLabel={t('settings.noDefault')}
            options={options(rows)}
            value={settings[setting]}
            onChange={(id) => saveOwn({ [setting]: id })}
          />
        </Card>
      ))}
    </Stack>
  );
}
