import { createRequire } from 'node:module';

import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

const { version, description } = createRequire(import.meta.url)('../../package.json');

/** Serves `/openapi.json`, made from the input schemas of the routes that are added to `api` after this. */
export async function describeApi(api) {
    await api.register(swagger, {
        openapi: {
            openapi: '3.1.0',
            info: { title: 'Packstring', version, description },
            components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
        },
        transform(route) {
            const { schema, url } = jsonSchemaTransform(route);
            const isPublic = route.route.config?.isPublic;
            return { url, schema: { ...schema, security: isPublic ? [] : [{ token: [] }] } };
        },
    });
    api.get('/openapi.json', { schema: { hide: true } }, async () => api.swagger());
}
