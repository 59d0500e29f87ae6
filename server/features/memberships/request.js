import { asOf, ended, isSending } from '@packstring/rules/membership';
import { formatCents } from '@packstring/rules/money';
import { decideCancel, decideChange, decideSubscribe } from '@packstring/rules/planChanges';
import { conflict, forbidden } from '@packstring/rules/refusal';

import { ownProvider } from '../providers/index.js';
import { collect, recordDecisions } from './attempts.js';
import { catchUp } from './renew.js';
import { saveAccounts } from './save.js';
import { listPlans, lockAccounts } from './store.js';

export function billedProvider(db, user) {
    if (!user.roles.includes('pro')) throw forbidden('pro_only', 'This needs a professional account.');
    return ownProvider(db, user);
}

function checkDecision({ provider, membership }, { charge }, { plan, expectedChargeCents }, now) {
    if (plan === 'gold' && !provider.websiteUrl) {
        const message = 'Gold needs the address of your booking website. Add it first.';
        throw conflict('website_required', message, { fields: { websiteUrl: message } });
    }
    if (!charge) return;
    if (!charge.chargeId && membership.awaited && isSending(membership, now)) {
        throw conflict('payment_under_way', 'Another plan payment is under way. Try again in a moment.');
    }
    if (charge.amountCents > (expectedChargeCents ?? Infinity)) {
        const chargeCents = charge.amountCents;
        throw conflict('price_changed', `The charge is now ${formatCents(chargeCents)}.`, { chargeCents });
    }
}

const planRequest =
    (decide) =>
    async (ctx, user, input = {}) => {
        const { id: providerId } = await billedProvider(ctx.db, user);
        await catchUp(ctx, providerId);
        const charges = await ctx.db.transaction(async (tx) => {
            const [account] = await lockAccounts(tx, [providerId]);
            const now = ctx.clock.now();
            const decision = decide(asOf(account.membership, now), input, { plans: await listPlans(tx), now });
            checkDecision(account, decision, input, now);
            return recordDecisions(ctx, tx, [{ ...account, decision }]);
        });
        if (charges.length === 0) return { outcome: 'success' };
        const [{ outcome, reason }] = await collect(ctx, charges);
        return { outcome, reason };
    };

export const subscribe = planRequest(decideSubscribe);
export const changePlan = planRequest(decideChange);
export const cancelPlan = planRequest(decideCancel);

/** Ends a plan at once, inside the caller's transaction. A charge still under way is refunded if it succeeds. */
export async function endPlanNow(ctx, tx, providerId) {
    const [account] = await lockAccounts(tx, [providerId]);
    await saveAccounts(ctx, tx, [{ ...account, next: ended(account.membership) }]);
}
