import { sum } from '@fuel-station/core/money.js';
import { isRunning, meteredQty } from '@fuel-station/core/shifts/meters.js';
import { toneOf } from '../settlement/looks';

/** What a card says of each kind of record: `{ title, details, label, figure, tone }`. */
export const SUMMARIES = {
  invoices(invoice, { locale, names, master }) {
    const { t, code, litres, moneyIn, name } = locale;
    const { number, qty, total, meterId, productId, customerId, reversesId } = invoice;
    const kinds = new Set(invoice.payments.map(({ kind }) => t(`common.saleTypes.${kind}`)));
    return {
      title: number ? code(number) : t('sale.draftOn', { meter: names.meter(meterId) }),
      details: [
        qty && litres(qty),
        names.product(productId ?? master.get('meters', meterId)?.productId),
        name(master.get('customers', customerId)),
      ],
      label: [reversesId && t('operations.reversal'), ...kinds],
      figure: total && moneyIn(total),
      tone: reversesId && 'bad',
    };
  },

  readings(reading, { locale, names }) {
    const { t, number, litres } = locale;
    const title = t('operations.readingOf', { meter: names.meter(reading.meterId) });
    const [product, opening] = [names.product(reading.productId), number(reading.opening)];
    if (isRunning(reading)) {
      return { title, details: [product], label: [t('shift.opening')], figure: opening };
    }
    return {
      title,
      details: [product, t('shift.ran', { opening, closing: number(reading.closing) })],
      label: [t('slip.metered')],
      figure: litres(meteredQty(reading)),
    };
  },

  settlements: ({ lines, netDifference }, { locale, words }) => ({
    title: locale.t('common.entities.settlements'),
    details: [locale.litres(sum(lines, ({ qty }) => qty))],
    label: [words.verdict(netDifference)],
    figure: words.size(netDifference),
    tone: toneOf(netDifference),
  }),
};
