import { idParams } from '@packstring/rules/schemas/fields';
import { newReview } from '@packstring/rules/schemas/reviews';
import { z } from 'zod';

import { cursorOf } from '../../http/paging.js';
import { leaveReview } from './leave.js';
import { listReviews, readReview } from './read.js';

export function routes(app, ctx) {
    app.post(
        '/bookings/:id/review',
        { schema: { summary: 'Review a completed booking', params: idParams, body: newReview } },
        ({ user, params, body }) => leaveReview(ctx, user, { bookingId: params.id, ...body }),
    );

    app.get(
        '/bookings/:id/review',
        { schema: { summary: 'A booking’s review', params: idParams } },
        ({ user, params }) => readReview(ctx, user, { bookingId: params.id }),
    );

    app.get(
        '/providers/:id/reviews',
        {
            schema: {
                summary: 'A provider’s reviews',
                params: idParams,
                querystring: z.object({ cursor: cursorOf(2) }),
            },
        },
        ({ user, params, query }) => listReviews(ctx, user, { providerId: params.id, ...query }),
    );
}
