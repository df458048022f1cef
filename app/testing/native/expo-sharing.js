import { accessSync } from 'node:fs';
import { pathOf } from './flash';

export const shareAsync = jest.fn(async (uri) => {
  if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported.');
  accessSync(pathOf(uri));
});
