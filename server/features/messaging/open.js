import { conflict, forbidden, notFound } from '@packstring/rules/refusal';

import { listedProvider } from '../providers/index.js';
import { readConversation } from './inbox.js';

async function membersOfBooking(db, user, bookingId) {
    const members = await db.row(
        `SELECT hunter_id, provider_id, status <> 'failed' AS has_booked
         FROM bookings JOIN providers ON providers.id = provider_id
         WHERE bookings.id = $1 AND $2 IN (hunter_id, providers.user_id)`,
        [bookingId, user.id],
    );
    if (!members) throw notFound('Booking');
    return members;
}

/** Without a booking, only a hunter may begin, and only with a listed provider. */
async function assertMayBegin(ctx, user, { hunterId, providerId }) {
    if (hunterId !== user.id) throw conflict('not_booked', 'You can write first only to someone who has booked you.');
    const provider = await listedProvider(ctx, providerId, user);
    if (provider.userId === user.id) throw forbidden('own_business', 'You cannot message your own business.');
}

async function begin(ctx, user, members) {
    if (!members.hasBooked) await assertMayBegin(ctx, user, members);
    return ctx.db.row(
        `INSERT INTO conversations (hunter_id, provider_id, pro_id, last_message_at)
         SELECT $1, id, user_id, $3 FROM providers WHERE id = $2
         ON CONFLICT (hunter_id, provider_id) DO UPDATE SET turn = conversations.turn RETURNING id`,
        [members.hunterId, members.providerId, ctx.clock.now()],
    );
}

/** The one thread between a hunter and a provider, named by the provider or by a booking between them. */
export async function openConversation(ctx, user, { providerId, bookingId }) {
    const members = bookingId ? await membersOfBooking(ctx.db, user, bookingId) : { hunterId: user.id, providerId };
    const existing = await ctx.db.row('SELECT id FROM conversations WHERE hunter_id = $1 AND provider_id = $2', [
        members.hunterId,
        members.providerId,
    ]);
    const { id } = existing ?? (await begin(ctx, user, members));
    return readConversation(ctx, user, { conversationId: id });
}
