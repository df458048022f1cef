import { Buffer } from 'node:buffer';
import { folderUri } from './flash';

/** Its "PDF" is the page's HTML behind a PDF's first line, so that a test can read what printed. */
export const printToFileAsync = jest.fn(async ({ html, base64 }) => ({
  uri: `${folderUri('cache/Print')}/made.pdf`,
  numberOfPages: 1,
  base64: base64 ? Buffer.from(`%PDF-1.4\n${html}`).toString('base64') : undefined,
}));

export const printAsync = jest.fn(async ({ uri, html }) => {
  if (Boolean(uri) === Boolean(html)) throw new Error('Must provide exactly one of html and uri');
});
