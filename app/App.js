import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppNavigator } from './src/navigation/AppNavigator';
import { DialogProvider } from './src/providers/DialogProvider';
import { ErrorBoundary } from './src/providers/ErrorBoundary';
import { LocaleProvider } from './src/providers/LocaleProvider';
import { StationProvider } from './src/providers/StationProvider';

export default function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <StationProvider>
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
}
