import isEqual from 'lodash/isEqual.js';

/** The engine's state for the screens. It keeps its identity until it changes. */
export function createStatus() {
  const listeners = new Set();
  let status = { online: false, running: false, progress: undefined };
  return {
    get: () => status,
    set(changes) {
      const next = { ...status, ...changes };
      if (isEqual(next, status)) return;
      status = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
