import { decimal } from '../money.js';

const SMALLEST_FILL_LITRES = 3;
const NOTE_STEPS = [1, 2, 5];
const COUNT = 4;

const note = (index) => decimal(`${NOTE_STEPS[index % 3]}e${Math.floor(index / 3)}`);

/** The round sums that drivers ask for, at any currency's scale: 10, 20, 50 and 100 riyals. */
export function commonAmounts(unitPrices) {
  const buysTooLittle = (amount) =>
    unitPrices.some((price) => decimal(price).times(SMALLEST_FILL_LITRES).gt(amount));
  let first = 0;
  while (buysTooLittle(note(first))) first += 1;
  return Array.from({ length: COUNT }, (_, index) => note(first + index).toFixed());
}
