import { keepCount, keptCount } from '@fuel-station/core/phone/settle.js';
import { isFormFor } from '@fuel-station/core/settlement/count.js';
import { useState } from 'react';
import { usePhone } from '..';

/**
 * An employee's count as it is typed, written to the phone at every change.
 * There is no `form` until something is typed, nor once a settlement has overtaken it.
 */
export function useCountForm(sheet, { employeeId, settlement }) {
  const phone = usePhone();
  const [typed, setTyped] = useState(() => keptCount(phone.store, sheet, employeeId));
  const [writeError, setWriteError] = useState();

  function setForm(form) {
    setTyped(form);
    keepCount(phone, sheet.shift.id, employeeId, form).then(
      () => setWriteError(undefined),
      setWriteError,
    );
  }

  return { form: isFormFor(typed, settlement) ? typed : undefined, setForm, writeError };
}
