import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { ContentWidthContext } from '../providers/contexts';
import { size } from '../styles/theme';

export const useIsWide = () => useWindowDimensions().width >= size.wide;

/** Whether there is room for more columns, once the side panel has taken its share. */
export const useHasWideContent = () => use(ContentWidthContext) >= size.wideContent;
