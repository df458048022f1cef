import { useMemo } from 'react';
import { Dropdown, FieldFrame, Notice } from '../../components';
import { useLocale, useMaster, useMay, useWorkplace } from '../../hooks';
import { useShiftNames } from '../../hooks/shift/useShiftNames';

/** Who buys, who sells and, as `children`, at which point. */
export function SaleParties({ sale, sheet, focus, children }) {
  const { t, options } = useLocale();
  const master = useMaster();
  const names = useShiftNames();
  const { companyId } = useWorkplace();
  const sellsForOthers = useMay('supervise');
  const customers = useMemo(
    () => options(master.list('customers', { companyId })),
    [options, master, companyId],
  );

  return (
    <>
      <Dropdown
        ref={focus.refOf('customer')}
        label={t('common.customer')}
        noneLabel={t('sale.noCustomer')}
        options={customers}
        value={sale.form.customerId}
        problem={sale.problems.customerId}
        onChange={(customerId) => sale.change({ customerId })}
        onDone={() => focus.moveOnFrom('customer')}
      />
      {sale.limitWarning && <Notice message={sale.limitWarning} />}
      {sellsForOthers && (
        <Dropdown
          label={t('sale.seller')}
          noneLabel={t('sale.meterHolder')}
          options={names.staffOf(sheet)}
          value={sale.form.employeeId}
          onChange={(employeeId) => sale.change({ employeeId })}
        />
      )}
      {children && <FieldFrame label={t('common.point')}>{children}</FieldFrame>}
    </>
  );
}
