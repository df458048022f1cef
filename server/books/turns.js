import { randomUUID } from 'node:crypto';

const RENEW_EVERY_MS = 1000;
const LAPSES_AFTER_MS = 3000;

/**
 * Runs `work` unless another process is working on the company's link, and says whether it ran.
 * Taking turns only spares wasted calls: a turn that lapses under its holder doubles nothing.
 * It is no part of the station's history, so it is written outside commits.
 */
export async function takeTurn(db, companyId, work) {
  const turnHolder = randomUUID();
  const link = db.updateTable('booksLinks').where('companyId', '=', companyId);
  const held = link.where('turnHolder', '=', turnHolder);
  const { numUpdatedRows } = await link
    .set({ turnHolder, turnRenewedAtMs: Date.now() })
    .where((eb) =>
      eb.or([
        eb('turnHolder', 'is', null),
        eb('turnRenewedAtMs', '<', Date.now() - LAPSES_AFTER_MS),
        eb('turnRenewedAtMs', '>', Date.now() + LAPSES_AFTER_MS),
      ]),
    )
    .executeTakeFirst();
  if (!numUpdatedRows) return false;

  const letItLapse = () => {};
  const renew = () => held.set({ turnRenewedAtMs: Date.now() }).execute().catch(letItLapse);
  const renewal = setInterval(renew, RENEW_EVERY_MS);
  try {
    await work();
    return true;
  } finally {
    clearInterval(renewal);
    await held.set({ turnHolder: null }).execute();
  }
}
