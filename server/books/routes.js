import { z } from 'zod';
import * as field from '#core/records/fields.js';
import { requireDuty } from '#core/roles.js';
import { currentMaster } from '../master/current.js';
import journalRoute from './journalRoute.js';
import { startBooksLink } from './link.js';
import { linkOf } from './links.js';
import { linkStatus, outboxStatus } from './status.js';

const statusOptions = {
  config: { duty: 'report' },
  schema: {
    summary: 'What of a branch waits for the accounting system, or was refused by it',
    querystring: z.object({ branchId: field.code }),
  },
};

export default async function booksRoutes(app) {
  app.register(journalRoute);

  app.get('/books/status', statusOptions, async ({ user, query: { branchId } }) => {
    requireDuty(user, 'report', branchId);
    const companyId = (await currentMaster(app.db)).companyOf(branchId).id;
    const link = await linkOf(app.db, companyId);
    const outbox = link && (await outboxStatus(app.db, { companyId, branchIds: [branchId] }));
    return { ...linkStatus(link), waiting: 0, refused: [], ...outbox };
  });

  let running;
  app.addHook('onListen', async () => {
    running = startBooksLink({ db: app.db, now: app.now, log: app.log });
  });
  app.addHook('onClose', async () => running?.stop());
}
