import { z } from 'zod';
import { masterFeed } from './feed.js';

const schema = {
  summary: 'The master data of the user’s branches, or its changes after a cursor',
  querystring: z.object({ since: z.string().max(100).optional() }),
};

export default async function masterRoutes(app) {
  app.get('/master', { schema }, ({ user, query }) => masterFeed(app.db, user, query.since));
}
