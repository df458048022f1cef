import { sidesOf } from '../entries.js';

function asJson(entry) {
  for (const line of entry.lines) Object.assign(line, sidesOf(line));
  return JSON.stringify(entry);
}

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
