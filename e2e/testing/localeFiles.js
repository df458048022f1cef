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

/** A missing string reads the same in the app and in a test, so the test would pass on it. */
export function known(text) {
  if (text.startsWith('[missing')) throw new Error(text);
  return text;
}
