import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The language files by path, as the bundler hands them to the app. */
export function readLocaleFiles(rootDir) {
  const folder = join(rootDir, 'app/src/locales');
  return Object.fromEntries(
    readdirSync(folder, { recursive: true })
      .filter((path) => path.endsWith('.json'))
      .sort()
      .map((path) => [path, JSON.parse(readFileSync(join(folder, path), 'utf8'))]),
  );
}
