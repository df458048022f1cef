import { Button } from '../../components';
import { useDialog, useLocale, useUser } from '../../hooks';
import { useSaveSettings } from '../../hooks/settings/useSaveSettings';
import { LANGUAGES } from '../../locales';

/** Names the other language in its own words, or offers a list where there are several. */
export function LanguageSwitch() {
  const { t, language } = useLocale();
  const { choose } = useDialog();
  const { saveOwn, saveDevice } = useSaveSettings();
  const save = useUser() ? saveOwn : saveDevice;
  const choices = LANGUAGES.filter(({ value }) => value !== language);
  const only = choices.length === 1 ? choices[0] : undefined;
  const title = t('settings.language');

  async function change() {
    const chosen = only?.value ?? (await choose({ title, icon: 'language', choices }));
    if (chosen) save({ language: chosen });
  }

  return (
    <Button kind="quiet" small icon="globe-outline" label={only?.label ?? title} onPress={change} />
  );
}
