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

/** Ids match in any letter case, and also after Excel has turned 007 into 7. */
export const idKeyOf = (id) => id.toLowerCase().replace(/^0+(?=\d+$)/, '');
