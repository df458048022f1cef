import { decimal, isZero } from '@fuel-station/core/money.js';
import { verdictOf } from '@fuel-station/core/settlement/record.js';
import { useLocale } from '..';

/** A difference is never shown by its sign alone: it is called a shortage or a surplus. */
export function useSettlementWords() {
  const { t, moneyIn, dateTime, time } = useLocale();
  const verdict = (difference) => t(`slip.${verdictOf(difference)}`);
  const size = (difference) => moneyIn(decimal(difference).abs());
  return {
    verdict,
    size,
    result: (difference) =>
      isZero(difference) ? verdict(difference) : `${verdict(difference)} ${size(difference)}`,
    hours: ({ openedAt, closedAt }) =>
      [dateTime(openedAt), closedAt && time(closedAt)].filter(Boolean).join(' – '),
  };
}
