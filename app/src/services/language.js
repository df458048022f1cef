import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';
import { TRANSLATIONS } from '../locales';
import { FALLBACK_LANGUAGE } from '../locales/translations';

export const phoneLanguage = () =>
  getLocales().find(({ languageCode }) => languageCode in TRANSLATIONS)?.languageCode ??
  FALLBACK_LANGUAGE;

/**
 * Turns the system's own views from the next launch. The app's views follow `Direction` at once,
 * so there is no reload, which would sign the user out.
 */
export function setSystemDirection(direction) {
  I18nManager.allowRTL(direction === 'rtl');
  I18nManager.forceRTL(direction === 'rtl');
}
