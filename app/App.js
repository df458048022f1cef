import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppNavigator } from './src/navigation/AppNavigator';
import { DialogProvider } from './src/providers/DialogProvider';
import { ErrorBoundary } from './src/providers/ErrorBoundary';
import { LocaleProvider } from './src/providers/LocaleProvider';
import { launcher, StationProvider } from './src/providers/StationProvider';

/**
 * Android mounts the app anew in the same process when, say, the text size changes. The station
 * outlasts that, since a second store on the same files would write over the first one's sales.
 */
export function createApp() {
  const launch = launcher();
  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StatusBar style="dark" />
          <StationProvider launch={launch}>
            <LocaleProvider>
              <ErrorBoundary>
                <DialogProvider>
                  <AppNavigator />
                </DialogProvider>
              </ErrorBoundary>
            </LocaleProvider>
          </StationProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
