import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIR = fileURLToPath(new URL('../..', import.meta.url));
export const WEB_DIR = process.env.WEB_DIR ?? join(ROOT_DIR, 'app/dist');
export const SCREENSHOT_DIR = process.env.SCREENSHOT_DIR ?? join(ROOT_DIR, 'e2e/output');
