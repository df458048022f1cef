import { createLocale } from '../../app/src/locales/createLocale.js';
import { translationsFrom } from '../../app/src/locales/translations.js';
import { readLocaleFiles } from './localeFiles.js';
import { ROOT_DIR } from './places.js';

export const TRANSLATIONS = translationsFrom(readLocaleFiles(ROOT_DIR));

/** What `useLocale` gives in the app: in English, riyals and Riyadh's time unless told otherwise. */
export const localeFor = (options) =>
  createLocale(TRANSLATIONS, {
    language: 'en',
    digits: 'latin',
    currency: { code: 'SAR', decimals: 2 },
    timeZone: 'Asia/Riyadh',
    ...options,
  });
