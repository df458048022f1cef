import { fail } from '@fuel-station/core/errors.js';
import { isBlank, latinDigits } from '@fuel-station/core/numbers.js';

const IPV4 = /^\d+\.\d+\.\d+\.\d+$/;
const PRIVATE_IPV4 = /^(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))\./;
const PRIVATE_IPV6 = /^\[(::1\]|f[cd][\da-f]{2}:)/;
const PRIVATE_NAME = /^localhost$|\.(localhost|local)$/;

const isPrivate = (host) =>
  IPV4.test(host) ? PRIVATE_IPV4.test(host) : PRIVATE_IPV6.test(host) || PRIVATE_NAME.test(host);

/**
 * The server's base URL from what an admin typed. Passwords and tokens travel over it,
 * so plain http is only for addresses that stay inside the station's own network.
 */
export function parseServerAddress(typed) {
  if (isBlank(typed)) fail('required');
  const text = latinDigits(typed).trim();
  const hasScheme = text.includes('://');
  const spelt = (scheme) => (hasScheme ? text : `${scheme}://${text}`);
  if (/\s/.test(text) || !URL.canParse(spelt('https'))) fail('notAnAddress');

  const isInside = isPrivate(new URL(spelt('https')).hostname.toLowerCase());
  const url = new URL(spelt(isInside ? 'http' : 'https'));
  const hasExtras = url.username || url.password || url.search || url.hash;
  if (!['http:', 'https:'].includes(url.protocol) || hasExtras) fail('notAnAddress');
  if (url.protocol === 'http:' && !isInside) fail('httpsRequired');
  return url.origin + url.pathname.replace(/\/$/, '');
}
