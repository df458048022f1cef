import { decimal, sum } from '../money.js';

const NOTES_AND_COINS = {
  SAR: '500 200 100 50 20 10 5 2 1 0.5 0.25 0.1 0.05 0.01',
  AED: '1000 500 200 100 50 20 10 5 1 0.5 0.25',
  QAR: '500 200 100 50 10 5 1 0.5 0.25',
  KWD: '20 10 5 1 0.5 0.25 0.1 0.05 0.02 0.01 0.005',
  BHD: '20 10 5 1 0.5 0.1 0.05 0.025 0.01 0.005',
  OMR: '50 20 10 5 1 0.5 0.1 0.05 0.025 0.01 0.005',
  JOD: '50 20 10 5 1 0.5 0.25 0.1 0.05 0.01',
  YER: '1000 500 250 200 100 50 20 10 5 1',
  USD: '100 50 20 10 5 2 1 0.25 0.1 0.05 0.01',
  EUR: '500 200 100 50 20 10 5 2 1 0.5 0.2 0.1 0.05 0.02 0.01',
};

/** The values of a currency's notes and coins, largest first. Any other is counted as a total. */
export const denominationsOf = ({ code, decimals }) =>
  (NOTES_AND_COINS[code]?.split(' ') ?? []).filter((value) =>
    decimal(value).round(decimals).eq(value),
  );

/** What `{ [value]: pieces }` comes to. */
export const valueOfNotes = (notes) =>
  sum(Object.entries(notes), ([value, pieces]) => decimal(value).times(pieces));
