import { use } from 'react';
import { LocaleContext } from '../providers/contexts';

/** The words and formats of the user's language: see `createLocale`. */
export const useLocale = () => use(LocaleContext);
