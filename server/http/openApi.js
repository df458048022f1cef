import fastifySwagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { VERSION } from '../version.js';

const openapi = {
  openapi: '3.1.0',
  info: { title: 'Fuel Station Accounting', version: VERSION },
  components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
  security: [{ token: [] }],
};

function transform(described) {
  const { schema, url } = jsonSchemaTransform(described);
  return { url, schema: described.route.config?.public ? { ...schema, security: [] } : schema };
}

/** Describes the routes registered after it, from their own schemas. */
export function publishOpenApi(app) {
  const options = { config: { public: true }, schema: { summary: 'This document' } };
  app.register(fastifySwagger, { openapi, transform }).after(() => {
    app.get('/openapi.json', options, async () => app.swagger());
  });
}
