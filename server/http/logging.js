/** One line for each write and each failure. It holds no header, query or body, so no secret. */
export function logRequests(app) {
  app.addHook('onResponse', async ({ method, url, ip, user, log }, reply) => {
    const status = reply.statusCode;
    const level = status >= 400 || method === 'POST' || method === 'PUT' ? 'info' : 'debug';
    const details = { status, ms: Math.round(reply.elapsedTime), ip, user: user?.username };
    log[level](details, `${method} ${url.split('?')[0]}`);
  });
}
