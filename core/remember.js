const KEPT_RESULTS = 10_000;

/** A pure function that keeps its recent results, which callers share and must not change. */
export function remembering(work, keyOf = (first) => first) {
  const results = new Map();
  return (...args) => {
    const key = keyOf(...args);
    let result = results.get(key);
    if (result === undefined) {
      if (results.size === KEPT_RESULTS) results.clear();
      result = work(...args);
      results.set(key, result);
    }
    return result;
  };
}
