import { employeeIdsOf } from '@fuel-station/core/records/sheet.js';
import union from 'lodash/union';
import { useLocale, useMaster } from '..';

/** The words for a shift's point, meters and people, in the user's language. */
export function useShiftNames() {
  const master = useMaster();
  const { name, code, options, inOneLine } = useLocale();
  const nameIn = (table) => (id) => name(master.get(table, id));
  const meter = (id) => code(nameIn('meters')(id));
  const product = nameIn('products');
  return {
    meter,
    product,
    point: nameIn('points'),
    employee: nameIn('employees'),
    nozzle: ({ meterId, productId }) => inOneLine([meter(meterId), product(productId)]),
    /** Labels for a field that stands once a meter, so that a screen reader tells them apart. */
    labelsOn: (meterId) => (label) => ({ label, accessibilityLabel: `${label} ${meter(meterId)}` }),
    /** The branch's employees as options, with the shift's own team first. */
    staffOf: (sheet) =>
      options(
        union(
          employeeIdsOf(sheet).flatMap((id) => master.get('employees', id) ?? []),
          master.list('employees', { branchId: sheet.shift.branchId }),
        ),
      ),
  };
}
