import { latinDigits } from '#core/numbers.js';

/** What is left of a header or a word without its case, spacing, punctuation and Arabic variants. */
export const gistOf = (text) =>
  latinDigits(String(text ?? ''))
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]|ـ/gu, '')
    .replaceAll('ة', 'ه')
    .replaceAll('ى', 'ي');

export const isOneOf = (text, words) => words.map(gistOf).includes(gistOf(text));

/** What Excel makes of a code in a CSV file: 007 becomes 7. */
export const withoutLeadingZeros = (code) => code.replace(/^0+(?=\d+$)/, '');

export const idKeyOf = (id) => withoutLeadingZeros(id.toLowerCase());
