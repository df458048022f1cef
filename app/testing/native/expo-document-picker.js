import { statSync } from 'node:fs';
import { basename } from 'node:path';
import { pathOf } from './flash';

export const getDocumentAsync = jest.fn(async () => ({ canceled: true, assets: null }));

/** Has the user pick this file the next time that the picker opens. */
export const willPick = (uri) =>
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri, name: basename(uri), size: statSync(pathOf(uri)).size }],
  });
