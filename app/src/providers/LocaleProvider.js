import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { Direction } from '../components/Direction';
import { useWorkplace } from '../hooks/useWorkplace';
import { TRANSLATIONS } from '../locales';
import { createLocale } from '../locales/createLocale';
import { setSystemDirection } from '../services/language';
import { selectSettings } from '../store/settings';
import { LocaleContext } from './contexts';

export function InLanguage({ language, digits, currency, timeZone, children }) {
  const locale = useMemo(
    () => createLocale(TRANSLATIONS, { language, digits, currency, timeZone }),
    [language, digits, currency, timeZone],
  );
  useEffect(() => setSystemDirection(locale.direction), [locale.direction]);
  return (
    <LocaleContext value={locale}>
      <Direction>{children}</Direction>
    </LocaleContext>
  );
}

export function LocaleProvider({ children }) {
  const { language, digits } = useSelector(selectSettings);
  const { currency, branch } = useWorkplace();
  return (
    <InLanguage language={language} digits={digits} currency={currency} timeZone={branch?.timeZone}>
      {children}
    </InLanguage>
  );
}
