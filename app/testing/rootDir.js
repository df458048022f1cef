import { join } from 'node:path';

export const ROOT_DIR = join(__dirname, '../..');
