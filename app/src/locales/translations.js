import { REASONS } from '@fuel-station/core/reasons/index.js';
import merge from 'lodash/merge.js';

export const FALLBACK_LANGUAGE = 'en';

/** Strings by language, from files by path. The English reasons for errors are core's own. */
export function translationsFrom(files) {
  const translations = { [FALLBACK_LANGUAGE]: { errors: { ...REASONS } } };
  for (const [path, strings] of Object.entries(files)) {
    const [, language] = /(\w+)\.json$/.exec(path);
    merge(translations, { [language]: strings });
  }
  return translations;
}
