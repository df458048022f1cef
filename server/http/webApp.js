import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';

export const WEB_BUILD_DIR = fileURLToPath(new URL('../../app/dist', import.meta.url));

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

const CONTENT_POLICY = [
  "default-src 'self' data: blob:",
  // zod compiles its parsers, and react-native-web writes its styles into the page.
  "script-src 'self' 'unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  // Server setup takes any address, not only the one that the page came from.
  'connect-src * data: blob:',
  "object-src 'none'",
  "base-uri 'self'",
  "frame-ancestors 'self'",
].join('; ');

function setHeaders(response, path) {
  const caching = NAMED_BY_CONTENT.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
  response.setHeader('cache-control', caching);
  response.setHeader('content-security-policy', CONTENT_POLICY);
}

/** Serves the app's web build, to anyone: it holds no data. */
export default async function webApp(app, { webDir }) {
  app.addHook('onRoute', (route) => {
    route.config = { ...route.config, public: true };
  });
  await app.register(fastifyStatic, {
    root: resolve(webDir),
    dotfiles: 'ignore',
    cacheControl: false,
    setHeaders,
  });
}
