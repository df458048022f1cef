import { localeFiles } from './localeFiles';
import { translationsFrom } from './translations';

export const TRANSLATIONS = translationsFrom(localeFiles);

/** Each language under its own name, as options for a picker. */
export const LANGUAGES = Object.entries(TRANSLATIONS).map(([value, strings]) => ({
  value,
  label: strings.language.name,
}));
