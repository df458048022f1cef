import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectSettings } from '../store/settings';
import { useMaster } from './useStored';
import { useWorkplace } from './useWorkplace';

/** The master rows that each of a user's defaults can name, in the chosen branch. */
export function useDefaultChoices() {
  const master = useMaster();
  const { companyId, branchId } = useWorkplace();
  return useMemo(
    () => ({
      defaultPointId: master.list('points', { branchId }),
      defaultMethodId: master.list('paymentMethods'),
      defaultCurrencyId: master.list('currencies', { companyId }),
    }),
    [master, companyId, branchId],
  );
}

/** The phone's settings with the user's own. A default from another branch is left out. */
export function useSettings() {
  const settings = useSelector(selectSettings);
  const choices = useDefaultChoices();
  return useMemo(() => {
    const usable = { ...settings };
    for (const [setting, rows] of Object.entries(choices)) {
      if (!rows.some(({ id }) => id === settings[setting])) delete usable[setting];
    }
    return usable;
  }, [settings, choices]);
}
