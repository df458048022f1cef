// Exports the web app, unless the last export is newer than everything that goes into it.
import { execSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

const FOLDERS = ['core', 'app/src', 'app/public', 'app/assets'];
const FILES = ['app/App.js', 'app/app.json', 'app/package.json'];

const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
const filesIn = (folder) =>
  readdirSync(folder, { recursive: true }).map((file) => join(folder, file));

const builtAt = changedAt('app/dist/index.html');
if ([...FILES, ...FOLDERS.flatMap(filesIn)].some((path) => changedAt(path) > builtAt)) {
  execSync('expo export --platform web', {
    cwd: 'app',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    // On stderr, so that `npm pack` prints only its file's name.
    stdio: ['ignore', 2, 2],
  });
}
