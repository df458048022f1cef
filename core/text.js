import { checkField, fail, failOnProblems } from './errors.js';

export const MAX_NOTE_LENGTH = 500;

/** A typed note or reason, trimmed. Undefined where it is blank. */
export function parseNote(text, maxLength = MAX_NOTE_LENGTH) {
  const note = text?.trim();
  if (note?.length > maxLength) fail('textTooLong', { max: maxLength });
  return note || undefined;
}

export const parseReason = (text) => parseNote(text) ?? fail('reasonRequired');

/** For a form whose one field is `reason`. */
export function requireReason(text) {
  const problems = {};
  const reason = checkField(problems, 'reason', () => parseReason(text));
  failOnProblems(problems);
  return reason;
}
