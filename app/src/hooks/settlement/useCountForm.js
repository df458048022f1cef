import { keepCount, keptCount } from '@fuel-station/core/phone/settle.js';
import { isFormFor } from '@fuel-station/core/settlement/count.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { usePhone } from '..';

/**
 * An employee's count as it is typed, written to the phone at every change.
 * There is no `form` until something is typed, nor once a settlement has overtaken it.
 */
export function useCountForm(sheet, { employeeId, settlement }) {
  const phone = usePhone();
  const navigation = useNavigation();
  const [typed, setTyped] = useState(() => keptCount(phone.store, sheet, employeeId));
  const [writeError, setWriteError] = useState();

  // The same count may have gone on in a screen that was opened on top of this one.
  useEffect(() => {
    const catchUp = () => setTyped(keptCount(phone.store, sheet, employeeId));
    return writeError ? undefined : navigation.addListener('focus', catchUp);
  }, [navigation, phone, sheet, employeeId, writeError]);

  function setForm(form) {
    setTyped(form);
    keepCount(phone, sheet.shift.id, employeeId, form).then(
      () => setWriteError(undefined),
      setWriteError,
    );
  }

  return { form: isFormFor(typed, settlement) ? typed : undefined, setForm, writeError };
}
