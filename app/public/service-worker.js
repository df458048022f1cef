// Lets the web build open with no network. The page fills the cache: see services/offlineCopy.

const PAGE_PATIENCE_MS = 3000;
const APP_FILE = /^\/(_expo|assets)\//;

async function newestPage() {
  const kept = await caches.match('/', { ignoreVary: true });
  if (!kept) return fetch('/');
  const fresh = await fetch('/', { signal: AbortSignal.timeout(PAGE_PATIENCE_MS) }).catch(
    () => kept,
  );
  return fresh.ok && !fresh.redirected ? fresh : kept;
}

// These are named by their content, so a kept one is never out of date.
const appFile = async (request) =>
  (await caches.match(request, { ignoreVary: true })) ?? fetch(request);

self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (event.request.mode === 'navigate' && pathname === '/') event.respondWith(newestPage());
  else if (APP_FILE.test(pathname)) event.respondWith(appFile(event.request));
});
