export default {
  unauthorized: 'Your session has ended. Sign in again.',
  wrongPassword: 'The username or password is wrong.',
  tooManySignIns: 'Too many failed sign-ins. Try again in %{minutes} minutes.',
  deviceRevoked: 'This phone (%{code}) was revoked. Ask an administrator.',
  notFound: 'The server has nothing at this address.',
  badRequest: 'The server could not read the request: %{detail}',
  serverError: 'The server failed. Try again later.',
  passwordLength: 'A password has %{min} to %{max} characters.',
  unknownDevice: 'No phone has the code %{code}.',
  databaseTooNew: 'This data was written by a newer version. Update fuel-station first.',
};
