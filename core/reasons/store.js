export default {
  writeFailed: 'Nothing was saved: the phone’s storage may be full. Free some space and try again.',
  readFailed: 'The phone’s storage could not be read. Restart the app and try again.',
  openInAnotherTab: 'The app is open in another tab. Close that tab, then try again.',
  backupForeign: 'This file is not a backup of this app.',
  backupOfOtherBusiness:
    'This backup is of another business: it has none of this phone’s companies.',
  backupNewer: 'A newer version of the app made this backup. Update the app, then restore it.',
  backupDamaged:
    'This backup was damaged or edited: its checksum does not match. Use another copy.',
  backupIncomplete: 'This backup is damaged: its end is missing. Copy the file again.',
  backupInvalid: 'This backup holds a record that is not valid, at "%{field}": %{detail}',
  backupTooLarge: 'A backup cannot be larger than %{limit} MB.',
};
