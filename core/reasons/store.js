export default {
  writeFailed: 'Nothing was saved: the phone’s storage may be full. Free some space and try again.',
  readFailed: 'The phone’s storage could not be read. Restart the app and try again.',
};
