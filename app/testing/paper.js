import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { Asset } from 'expo-asset';
import { waitFor } from '@testing-library/react-native';
import { pathOf } from './native/flash';

const FONT = '@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf';

// Under Jest an asset has no file behind it.
jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function () {
  return Object.assign(this, { downloaded: true, localUri: `file://${require.resolve(FONT)}` });
});

/** The next file that `printAsync` or `shareAsync` is given: `{ name, content, options }`. */
export async function nextFileIn(mock) {
  await waitFor(() => expect(mock).toHaveBeenCalled());
  const [[target, options]] = mock.mock.calls;
  mock.mockClear();
  const path = pathOf(target.uri ?? target);
  return { name: basename(path), content: readFileSync(path, 'utf8'), options };
}
