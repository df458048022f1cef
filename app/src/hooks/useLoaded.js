import { useCallback, useEffect, useRef, useState } from 'react';

/** The outcome of `load`, which runs again whenever it is another function: memoise it. */
export function useLoaded(load) {
  const [outcome, setOutcome] = useState({});
  const lastRun = useRef(0);

  const reload = useCallback(() => {
    const run = ++lastRun.current;
    const keep = (result) => run === lastRun.current && setOutcome({ load, ...result });
    return Promise.resolve()
      .then(load)
      .then(
        (value) => keep({ value }),
        (error) => keep({ error }),
      );
  }, [load]);

  useEffect(() => {
    reload();
  }, [reload]);

  const loading = outcome.load !== load;
  const { value, error } = loading ? {} : outcome;
  return { value, error, loading, reload };
}
