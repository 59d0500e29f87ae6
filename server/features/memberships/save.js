import { isDeepStrictEqual } from 'node:util';

import { hidesAt } from '@packstring/rules/membership';

import { closeSlotsForGold, lockCalendar } from '../calendar/index.js';
import { notify } from '../notices/index.js';
import { standingOf, writeMembership, writeStanding } from './store.js';

/** Stores the next membership of a locked account, with all that follows from the change. */
export async function saveMembership(ctx, tx, { provider, membership: before }, next) {
    if (isDeepStrictEqual(before, next)) return;
    const providerId = provider.id;
    await writeMembership(tx, providerId, next);
    tx.afterCommit(() => ctx.live.changed('billing', { providerId }));
    if (isDeepStrictEqual(standingOf(before), standingOf(next))) return;

    await writeStanding(tx, providerId, next);
    tx.afterCommit(() => ctx.live.changed('profile', { providerId }));
    if (next.plan === 'gold' && before.plan !== 'gold') {
        await lockCalendar(ctx, tx, providerId);
        await closeSlotsForGold(ctx, tx, providerId);
    }
    if (next.status === 'past_due' && before.status !== 'past_due') {
        const data = { plan: next.plan, amountCents: before.awaited.amountCents, hidesAt: hidesAt(next) };
        await notify(ctx, tx, { userId: provider.userId, kind: 'renewal_failed', data });
    }
}
