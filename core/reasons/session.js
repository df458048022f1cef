export default {
  notAnAddress: 'Enter an address such as https://station.example.com or 192.168.1.20:8080.',
  httpsRequired: 'An address outside the station’s own network must start with https://.',
  adminRequired: 'This takes an administrator’s sign-in.',
  firstSignInOnline:
    'The server cannot be reached, and this user must sign in online once on this phone.',
  signInPaused: 'Too many wrong passwords. Try again in %{seconds} seconds.',
  unexpected: 'Something unexpected happened: %{detail}',
};
