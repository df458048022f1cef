import { z } from 'zod';
import * as field from '#core/records/fields.js';
import { tokenOf } from '../auth/guard.js';
import { tieTokenToDevice } from '../auth/tokens.js';
import { commit } from '../db/commit.js';
import { registerDevice } from './devices.js';

const options = {
  config: { duty: 'administer' },
  schema: {
    summary: 'Register a phone, for the code that starts its invoice numbers',
    body: z.object({ name: field.name.regex(/^\P{Cc}*$/u, 'holds a control character') }),
  },
};

export default async function deviceRoutes(app) {
  app.post('/devices', options, (request) =>
    commit(app.db, async (trx) => {
      const device = await registerDevice(trx, request.body.name, app.now());
      await tieTokenToDevice(trx, tokenOf(request), device.code);
      return device;
    }),
  );
}
