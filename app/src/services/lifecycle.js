import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

// Not `isInternetReachable`: a station's Wi-Fi may reach the server and nothing else.
export function watchNetwork(onChange) {
  const listener = addNetworkStateListener(({ isConnected }) => onChange(Boolean(isConnected)));
  return () => listener.remove();
}

export function watchForeground(onChange) {
  const listener = AppState.addEventListener('change', (state) => onChange(state !== 'background'));
  return () => listener.remove();
}
