import { z } from 'zod';
import * as field from '#core/records/fields.js';
import { MAX_PASSWORD_LENGTH } from './passwords.js';
import { signIn } from './signIn.js';

const options = {
  config: { public: true },
  bodyLimit: 4096,
  schema: {
    summary: 'Sign in, for a token and the user’s role and branches',
    body: z.object({
      username: field.code,
      password: z.string().max(MAX_PASSWORD_LENGTH),
      deviceCode: field.code.nullish(),
    }),
  },
};

export default async function authRoutes(app) {
  app.post('/auth/login', options, ({ body, ip }) => signIn(app, body, ip));
}
