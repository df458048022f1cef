import { readable } from './readable';
import { shareFile } from './sharing';
import { openFiles } from './tableFiles';

export const openBackupFolder = () => openFiles('backups');

const textOf = async (name) => (await openBackupFolder()).read(name);

export const openBackup = async (name) => readable(new Blob([await textOf(name)]));

export const shareBackup = async (name) =>
  shareFile({ fileName: name, mimeType: 'application/json', content: await textOf(name) });
