import { registerRootComponent } from 'expo';
import App from './App';
import { keepOfflineCopy } from './src/services/offlineCopy';

registerRootComponent(App);
// It fails with no network, and the copy that opened the app then stays.
keepOfflineCopy().catch(console.warn);
