const GRACE_MS = 10_000;
const SWEEP_EVERY_MS = 100;

/** Takes no new request, and gives those under way some time to be answered. */
export async function closeGently(app) {
  const sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_EVERY_MS);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}
