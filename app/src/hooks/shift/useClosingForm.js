import { closeShift, keepClosings, keptClosings } from '@fuel-station/core/phone/closeShift.js';
import { useNavigation } from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import noop from 'lodash/noop';
import pick from 'lodash/pick';
import { useEffect, useState } from 'react';
import { useForm, usePhone } from '..';

/** Closings take a walk round the pumps, so they outlive a restart until the form is left. */
export function useClosingForm(shiftId, readings) {
  const navigation = useNavigation();
  const { store } = usePhone();
  const [kept] = useState(() =>
    pick(
      keptClosings(store),
      readings.map(({ id }) => id),
    ),
  );
  const form = useForm((phone, values) => closeShift(phone, shiftId, values), {
    initial: { closings: kept },
    isResumed: !isEmpty(kept),
    onDone: () => navigation.replace('Settlement', { shiftId }),
  });

  // A phone that cannot write says so at Close shift, and not at every key.
  const { closings } = form.values;
  useEffect(() => {
    keepClosings(store, closings).catch(noop);
  }, [store, closings]);
  useEffect(() => () => keepClosings(store, {}).catch(noop), [store]);

  return form;
}
