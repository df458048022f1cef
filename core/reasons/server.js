export default {
  unauthorized: 'Your session has ended. Sign in again.',
  wrongPassword: 'The username or password is wrong.',
  tooManySignIns: 'Too many failed sign-ins. Try again in %{minutes} minutes.',
  deviceRevoked: 'This phone (%{code}) was revoked. Ask an administrator.',
  notFound: 'The server has nothing at this address.',
  badRequest: 'The server could not read the request: %{detail}',
  serverError: 'The server failed. Try again later.',
  demoFails: 'The demo server is set to fail.',
  demoRejects: 'The demo server is set to reject every record.',
};
