import { Asset } from 'expo-asset';
import icon from '../../assets/icon.png';
import { FONT_FILES } from './fonts';

/** Keeps this version's files for the service worker, which browsers deny to plain http. */
export async function keepOfflineCopy() {
  if (__DEV__ || !window.isSecureContext) return;
  const assets = [icon, ...Object.values(FONT_FILES)].map((file) => Asset.fromModule(file).uri);
  const scripts = [...document.querySelectorAll('script[src^="/"]')].map(({ src }) => src);
  const urls = ['/', ...scripts, ...assets].map((path) => new URL(path, window.location).href);

  const cache = await window.caches.open('app');
  await cache.addAll(urls);
  for (const { url } of await cache.keys()) {
    if (!urls.includes(url)) await cache.delete(url);
  }
  await navigator.serviceWorker.register('/service-worker.js');
}
