import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { keepOfflineCopy } from './src/services/offlineCopy';

registerRootComponent(createApp());
// It fails with no network, and the copy that opened the app then stays.
keepOfflineCopy().catch(console.warn);
