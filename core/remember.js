const KEPT_RESULTS = 4000;

/**
 * A pure function that keeps its recent results, which callers share and must not change.
 * It takes up to three arguments, since without a JIT spreading them would cost all that it saves.
 */
export function remembering(work, keyOf) {
  const results = new Map();
  return (a, b, c) => {
    const key = keyOf ? keyOf(a, b, c) : a;
    let result = results.get(key);
    if (result === undefined) {
      if (results.size === KEPT_RESULTS) results.clear();
      result = work(a, b, c);
      results.set(key, result);
    }
    return result;
  };
}
