import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useMaster } from './useStored';

/** The company, branch and fiscal year that the user chose, as ids and as rows. */
export function useWorkplace() {
  const context = useSelector((state) => state.context);
  const master = useMaster();
  return useMemo(() => {
    const company = master.get('companies', context.companyId);
    const fiscalYear = master.get('fiscalYears', context.fiscalYearId);
    return {
      ...context,
      company,
      fiscalYear,
      branch: master.get('branches', context.branchId),
      currency: master.get('currencies', company?.baseCurrencyId),
      readOnly: Boolean(fiscalYear?.closed),
    };
  }, [context, master]);
}
