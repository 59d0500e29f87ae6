import { newDevice, noticesRead } from '@packstring/rules/schemas/notices';
import { z } from 'zod';

import { cursorOf } from '../../http/paging.js';
import { registerDevice } from './devices.js';
import { listNotices, markNoticesRead } from './list.js';

export function routes(app, ctx) {
    app.get(
        '/notices',
        { schema: { summary: 'Your notices, newest first', querystring: z.object({ cursor: cursorOf(1) }) } },
        ({ user, query }) => listNotices(ctx, user, query),
    );

    app.post(
        '/notices/read',
        { schema: { summary: 'Mark a notice, or it and all earlier ones, as read', body: noticesRead } },
        async ({ user, body }, reply) => {
            await markNoticesRead(ctx, user, body);
            return reply.code(204).send();
        },
    );

    app.get('/push', { schema: { summary: 'The platforms that this server can push to' } }, async () => ({
        platforms: ctx.push?.platforms ?? [],
    }));

    app.put(
        '/push/device',
        { schema: { summary: 'Push to this device until it signs out', body: newDevice } },
        async ({ user, body }, reply) => {
            await registerDevice(ctx, user, body);
            return reply.code(204).send();
        },
    );
}
