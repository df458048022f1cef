import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { readable } from './readable';
import { openFiles } from './tableFiles';

const fileOf = (name) => new File(Paths.document, 'backups', name);

export const openBackupFolder = () => openFiles('backups');

export const openBackup = async (name) => readable(fileOf(name));

export const shareBackup = (name) =>
  shareAsync(fileOf(name).uri, { mimeType: 'application/json', dialogTitle: name });
