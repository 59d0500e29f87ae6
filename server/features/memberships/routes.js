import { planChange, planPreview, subscription } from '@packstring/rules/schemas/plans';
import { z } from 'zod';

import { cursorOf } from '../../http/paging.js';
import { billingHistory, recentSales } from './history.js';
import { previewRequest } from './preview.js';
import { cancelPlan, changePlan, subscribe } from './request.js';
import { planStatus } from './status.js';
import { listPlans } from './store.js';

export function routes(app, ctx) {
    app.get('/billing/plans', { schema: { summary: 'Prices and fees of the plans' } }, async () => ({
        items: await listPlans(ctx.db),
        nextCursor: null,
    }));

    app.get('/billing/status', { schema: { summary: 'The own plan and its dates' } }, ({ user }) =>
        planStatus(ctx, user),
    );

    app.get(
        '/billing/preview',
        { schema: { summary: 'What a plan request would charge and change', querystring: planPreview } },
        ({ user, query }) => previewRequest(ctx, user, query),
    );

    app.get(
        '/billing/history',
        { schema: { summary: 'Plan charges, newest first', querystring: z.object({ cursor: cursorOf(1) }) } },
        ({ user, query }) => billingHistory(ctx, user, query),
    );

    app.get(
        '/billing/recent-sales',
        { schema: { summary: 'Own sales of the last twelve months, for comparing plans' } },
        ({ user }) => recentSales(ctx, user),
    );

    app.post(
        '/billing/subscribe',
        { schema: { summary: 'Start a plan, or pay an overdue renewal', body: subscription } },
        ({ user, body }) => subscribe(ctx, user, body),
    );

    app.post(
        '/billing/change',
        { schema: { summary: 'Move to another plan, or keep the present one', body: planChange } },
        ({ user, body }) => changePlan(ctx, user, body),
    );

    app.post('/billing/cancel', { schema: { summary: 'End the plan when its period ends' } }, ({ user }) =>
        cancelPlan(ctx, user),
    );
}
