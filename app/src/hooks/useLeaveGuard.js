import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useDialog } from './useDialog';
import { useLocale } from './useLocale';

/**
 * Asks before a form with typed text is left, by the arrow, a swipe or Android's back button.
 * Call the function that it returns just before leaving a form that has been saved.
 */
export function useLeaveGuard(isDirty) {
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const { t } = useLocale();
  const isReleased = useRef(false);

  // A form that stays open after a save is guarded again from its next entry.
  useEffect(() => {
    if (isDirty) isReleased.current = false;
  }, [isDirty]);

  usePreventRemove(Boolean(isDirty), async ({ data }) => {
    const question = {
      tone: 'bad',
      title: t('common.leave.title'),
      message: t('common.leave.message'),
      confirmLabel: t('common.discard'),
      closeLabel: t('common.leave.stay'),
    };
    if (isReleased.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isReleased.current = true;
  }, []);
}
