import { isDeepStrictEqual } from 'node:util';

import { hidesAt } from '@packstring/rules/membership';

import { closeSlotsForGold, lockCalendar } from '../calendar/index.js';
import { notify } from '../notices/index.js';
import { standingOf, writeMemberships, writeStanding } from './store.js';

async function changeStanding(ctx, tx, { provider, membership: before, next }) {
    const providerId = provider.id;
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

/** Stores the `next` membership of each locked account, with all that follows from the change. */
export async function saveAccounts(ctx, tx, accounts) {
    await writeMemberships(
        tx,
        accounts.map(({ provider, next }) => ({ provider, membership: next })),
    );
    for (const account of accounts) {
        tx.afterCommit(() => ctx.live.changed('billing', { providerId: account.provider.id }));
        if (!isDeepStrictEqual(standingOf(account.membership), standingOf(account.next))) {
            await changeStanding(ctx, tx, account);
        }
    }
}
