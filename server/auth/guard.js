import { fail } from '#core/errors.js';
import { requireDuty } from '#core/roles.js';
import { holderOf } from './tokens.js';
import { userFrom } from './users.js';

export const tokenOf = ({ headers }) => /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];

/**
 * Closes every route to all but signed-in users, before its body is read.
 * A route's `config` narrows that with `duty`, or opens it with `public: true`.
 */
export function guardRoutes(app) {
  app.decorateRequest('user', null);
  app.addHook('onRequest', async (request) => {
    const { config } = request.routeOptions;
    if (config.public || request.is404) return;
    const token = tokenOf(request) ?? fail('unauthorized');
    request.user = userFrom(await holderOf(app.db, token, app.now()));
    if (config.duty) requireDuty(request.user, config.duty);
  });
}
