import memoize from 'lodash/memoize.js';
import minBy from 'lodash/minBy.js';
import once from 'lodash/once.js';
import { stretchesOf } from '../shifts/meters.js';

function msOutside({ recordedAt, closedAt }, instant) {
  if (instant < recordedAt) return Date.parse(recordedAt) - Date.parse(instant);
  return instant > closedAt ? Date.parse(instant) - Date.parse(closedAt) : 0;
}

/** Gives the function that finds the reading which an invoice's litres count against. */
export function readingFinder({ readings, invoices }) {
  // Newest first, so that a sale at the very instant of a handover goes to the reading it starts.
  const stretchesAt = memoize((meterId) => stretchesOf(readings, meterId).reverse());
  const invoicesById = once(() => new Map(invoices.map((invoice) => [invoice.id, invoice])));

  return (invoice) => {
    const stretches = stretchesAt(invoice.meterId);
    if (stretches.length < 2) return stretches[0];
    const sale = (invoice.reversesId && invoicesById().get(invoice.reversesId)) || invoice;
    const own = stretches.filter(({ employeeId }) => employeeId === sale.employeeId);
    return (
      stretches.find(({ id }) => id === sale.readingId) ??
      minBy(own.length > 0 ? own : stretches, (reading) => msOutside(reading, sale.createdAt))
    );
  };
}
