import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { succeeded } from '../services/haptics';
import { useAction } from './useAction';
import { useLeaveGuard } from './useLeaveGuard';

/** A screen's form for `action(phone, values)`. Given a result, it goes back or calls `onDone`. */
export function useForm(action, { initial, onDone, isResumed, guarded = true } = {}) {
  const navigation = useNavigation();
  const [typed, setTyped] = useState(isResumed ? {} : undefined);
  const { run, busy, problems, clearProblem } = useAction(action);
  const release = useLeaveGuard(guarded && Boolean(typed));
  const values = { ...initial, ...typed };

  const set = (name) => (value) => {
    clearProblem(name);
    setTyped((earlier) => ({ ...earlier, [name]: value }));
  };

  /** For a group with a row a meter, such as `closings`. Its problems go by the row's id. */
  const row = (group, id) => ({
    entry: values[group][id] ?? {},
    problem: problems[id],
    onChange(changes) {
      clearProblem(id);
      set(group)({ ...values[group], [id]: { ...values[group][id], ...changes } });
    },
  });

  async function submit() {
    const result = await run(values);
    if (!result) return;
    succeeded();
    release();
    if (onDone) onDone(result);
    else navigation.goBack();
  }

  return {
    values,
    problems,
    set,
    row,
    text: (name) => ({ value: values[name], problem: problems[name], onChangeText: set(name) }),
    choice: (name) => ({ value: values[name], problem: problems[name], onChange: set(name) }),
    button: { busy, onPress: submit },
  };
}
