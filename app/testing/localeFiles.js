import { readLocaleFiles } from '../../e2e/testing/localeFiles.js';
import { ROOT_DIR } from './rootDir';

export const localeFiles = readLocaleFiles(ROOT_DIR);
