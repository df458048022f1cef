import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { useAction } from '../useAction';

/** A form of text fields. `field(name)` gives a Field its props, and `submit` runs the action. */
export function useForm(initialValues, action) {
  const [values, setValues] = useState(initialValues);
  const { run, busy, problems, clearProblem } = useAction((phone) => action(phone, values));

  const field = (name) => ({
    value: values[name],
    problem: problems[name],
    onChangeText(text) {
      setValues((typed) => ({ ...typed, [name]: text }));
      clearProblem(name);
    },
  });

  return { field, busy, isDirty: !isEqual(values, initialValues), submit: run };
}
