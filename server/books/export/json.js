import { sidesOf } from '../entries.js';

const asJson = (entry) =>
  JSON.stringify({ ...entry, lines: entry.lines.map((line) => ({ ...line, ...sidesOf(line) })) });

/** `{ cursor, more, entries }`, written a page at a time. */
export async function* jsonJournal(pages, { cursor, more }) {
  yield `{"cursor":${JSON.stringify(cursor)},"more":${more},"entries":[`;
  let separator = '';
  for await (const entries of pages) {
    yield separator + entries.map(asJson).join(',');
    separator = ',';
  }
  yield ']}';
}
