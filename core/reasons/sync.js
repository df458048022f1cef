export default {
  unreachable: 'The server cannot be reached.',
  requestTooLarge: 'This is more than the server takes in one request.',
  serverRestored: 'The server was restored to an earlier state. The phone resends what it lost.',
  batchDamaged: 'This is not a hand-over file or a batch, or it was damaged on its way.',
  batchTooNew: 'This was written by a newer version of the app. Update, and try again.',
  batchTooLarge: 'A file or batch holds at most %{records} records, and %{megabytes} MB unpacked.',
  awaitingSignIn: 'Waiting for its author, or a supervisor of its branch, to sign in online.',
  awaitingOwnPhone: 'From a file. It waits for the supervisor’s phone that wrote it to sync.',
  fixNotOffered: 'This record has moved on, so that fix no longer applies.',
  numberOnPhone: 'Another invoice on this phone has the number %{number}.',
  notOneShift: 'A hand-over file holds one shift and its records, each once.',
};
