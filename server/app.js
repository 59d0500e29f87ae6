import cors from '@fastify/cors';
import { LIMITS } from '@packstring/rules/limits';
import { notFound } from '@packstring/rules/refusal';
import Fastify from 'fastify';
import helmet from 'helmet';

import * as accounts from './features/accounts/index.js';
import * as bookings from './features/bookings/index.js';
import * as calendar from './features/calendar/index.js';
import * as deletion from './features/deletion/index.js';
import * as memberships from './features/memberships/index.js';
import * as messaging from './features/messaging/index.js';
import * as moderation from './features/moderation/index.js';
import * as notices from './features/notices/index.js';
import * as photos from './features/photos/index.js';
import * as places from './features/places/index.js';
import * as providers from './features/providers/index.js';
import * as reviews from './features/reviews/index.js';
import * as sales from './features/sales/index.js';
import * as schedules from './features/schedules/index.js';
import * as search from './features/search/index.js';
import { describeFailure, validatorCompiler } from './http/errors.js';
import { createRequestLimiter, guardRoutes } from './http/guard.js';
import { describeApi } from './http/openapi.js';
import { attachSockets } from './http/sockets.js';
import { serveWebApp } from './http/webApp.js';

const FEATURES = [
    accounts,
    notices,
    photos,
    places,
    providers,
    calendar,
    memberships,
    sales,
    bookings,
    search,
    messaging,
    reviews,
    schedules,
    moderation,
    deletion,
];

const CONTENT_SECURITY_POLICY = {
    imgSrc: ["'self'", 'data:', 'blob:'],
    connectSrc: ["'self'", 'data:', 'blob:'],
    styleSrc: ["'self'", "'unsafe-inline'"],
    fontSrc: ["'self'"],
    // A phone on the local network reaches the server over plain http.
    upgradeInsecureRequests: null,
};

/** Builds the server without listening. */
export async function buildApp(ctx) {
    const { config, clock, db, log } = ctx;

    function sendFailure(failure, request, reply) {
        const { status, error } = describeFailure(failure, log.child({ route: request.routeOptions.url }));
        if (error.retryAt) reply.header('retry-after', Math.ceil((error.retryAt - clock.now()) / 1000));
        reply.code(status).send({ error });
    }

    const app = Fastify({ bodyLimit: LIMITS.bodyBytes, trustProxy: config.TRUST_PROXY, frameworkErrors: sendFailure });
    app.setValidatorCompiler(validatorCompiler);
    app.setErrorHandler(sendFailure);
    app.setNotFoundHandler((request, reply) => sendFailure(notFound('Page'), request, reply));

    // Many clients name JSON as the type of a request that has no body.
    const parseJson = app.getDefaultJsonParser('error', 'error');
    app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
        body === '' ? done(null, {}) : parseJson(request, body, done),
    );

    // Any origin may call: a request is trusted for its bearer token, never for a cookie.
    await app.register(cors, {
        methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
        exposedHeaders: ['x-server-time', 'retry-after'],
        maxAge: 86_400,
    });
    // Fastify's helmet plugin would parse the policy again for every request.
    const setSecurityHeaders = helmet({ contentSecurityPolicy: { directives: CONTENT_SECURITY_POLICY } });
    app.addHook('onRequest', (request, reply, done) => setSecurityHeaders(request.raw, reply.raw, done));
    app.register(serveWebApp);

    const spendRequest = createRequestLimiter(ctx);
    await app.register(async (api) => {
        api.addHook('onSend', (request, reply, payload, done) => {
            reply.header('x-server-time', clock.now().getTime());
            if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
            done();
        });
        await describeApi(api);
        api.get(
            '/health',
            { config: { isPublic: true }, schema: { summary: 'Whether the server is ready' } },
            async () => {
                const sample = await db.row("SELECT value FROM settings WHERE name = 'sample_accounts'");
                return {
                    status: 'ready',
                    movesRealMoney: ctx.gateway.movesRealMoney,
                    sampleAccounts: sample?.value ?? [],
                };
            },
        );
        api.register(async (guarded) => {
            guardRoutes(guarded, ctx, spendRequest);
            for (const feature of FEATURES) guarded.register(async (scope) => feature.routes(scope, ctx));
        });
    });
    attachSockets(app, ctx, spendRequest);
    return app;
}
