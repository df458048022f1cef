import isEmpty from 'lodash/isEmpty';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { failed } from '../services/haptics';
import { isAnyFieldBad, revealFirstBadField } from './useBadField';
import { useDialog } from './useDialog';
import { usePhone } from './usePhone';

const NO_PROBLEMS = {};

/**
 * Runs `action(phone, ...args)`, one run at a time. A refusal that names fields lands in
 * `problems`. Any other failure, and one that no field shows, is said in the dialog.
 */
export function useAction(action) {
  const phone = usePhone();
  const { showError } = useDialog();
  const [busy, setBusy] = useState(false);
  const [problems, setProblems] = useState(NO_PROBLEMS);
  const [refusal, setRefusal] = useState();
  const isRunning = useRef(false);
  const latest = useRef();
  useLayoutEffect(() => {
    latest.current = { action, phone, showError };
  });

  useEffect(() => {
    if (!refusal) return;
    if (isAnyFieldBad()) revealFirstBadField();
    else latest.current.showError(refusal);
  }, [refusal]);

  const run = useCallback(async (...args) => {
    if (isRunning.current) return undefined;
    isRunning.current = true;
    setBusy(true);
    setProblems(NO_PROBLEMS);
    try {
      return await latest.current.action(latest.current.phone, ...args);
    } catch (error) {
      failed();
      if (isEmpty(error.problems)) {
        latest.current.showError(error);
      } else {
        setProblems(error.problems);
        setRefusal(error);
      }
      return undefined;
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }, []);

  const clearProblem = useCallback(
    (field) => setProblems(({ [field]: _cleared, ...others }) => others),
    [],
  );

  return { run, busy, problems, clearProblem };
}
