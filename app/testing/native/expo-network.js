const listeners = new Set();

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** As on a station's Wi-Fi, which does not reach the internet. */
export const announceNetwork = (isConnected) =>
  listeners.forEach((listener) => listener({ isConnected, isInternetReachable: false }));
