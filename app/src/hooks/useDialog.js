import { use, useMemo } from 'react';
import { AskContext } from '../providers/contexts';
import { useLocale } from './useLocale';

export function useDialog() {
  const choose = use(AskContext);
  const { t, reason } = useLocale();
  return useMemo(() => {
    const alert = (prompt) => choose({ closeLabel: t('common.ok'), choices: [], ...prompt });

    async function confirm({ confirmLabel = t('common.confirm'), tone = 'warning', ...prompt }) {
      const yes = { value: true, label: confirmLabel, kind: tone === 'bad' ? 'danger' : 'primary' };
      return Boolean(await choose({ tone, choices: [yes], ...prompt }));
    }

    // Sign-in already says that a session has ended.
    const showError = async (error) =>
      error.code !== 'unauthorized' &&
      alert({ tone: 'bad', title: t('common.failed'), message: reason(error) });

    return { choose, alert, confirm, showError };
  }, [choose, t, reason]);
}
