import { afterNonPayment, afterPayment, asOf } from '@packstring/rules/membership';

import { markChargeSucceeded, oweRefund, sendRefund } from '../payments/index.js';
import { saveAccounts } from './save.js';
import { lockAccounts } from './store.js';

const awaits = (membership, charge) => membership.awaited?.chargeId === charge.id;

async function acceptPayment(ctx, tx, { provider, membership }, { charge, answer }) {
    if (!(await markChargeSucceeded(tx, charge, answer.paymentRef))) return membership;
    const now = ctx.clock.now();
    const lostItsWebsite = charge.terms.plan === 'gold' && !provider.websiteUrl;
    if (!awaits(membership, charge) || lostItsWebsite) {
        await oweRefund(tx, charge.id, now);
        tx.afterCommit(() => sendRefund(ctx, charge.id));
        return awaits(membership, charge) ? { ...membership, awaited: null } : membership;
    }
    const paid = afterPayment(membership, charge.terms, now);
    await tx.rows('UPDATE plan_charges SET covers_from = $2, covers_until = $3 WHERE charge_id = $1', [
        charge.id,
        charge.terms.kind === 'upgrade' ? charge.createdAt : paid.periodStart,
        paid.periodEnd,
    ]);
    return paid;
}

async function membershipAfter(ctx, tx, account, { charge, answer }) {
    const now = ctx.clock.now();
    const present = asOf(account.membership, now);
    const membership = awaits(present, charge) || !present.awaited ? { ...present, sendingUntil: null } : present;
    if (answer.outcome === 'success') return acceptPayment(ctx, tx, { ...account, membership }, { charge, answer });
    if (!awaits(membership, charge)) return membership;
    if (answer.outcome === 'absent') return { ...membership, awaited: null };
    return afterNonPayment(membership, charge.terms, answer, now);
}

/** Commits each `{ charge, answer }` with what it means for the plan. `absent` stands for a charge that was given up. */
export async function recordAnswers(ctx, answered) {
    if (answered.length === 0) return;
    await ctx.db.transaction(async (tx) => {
        const accounts = await lockAccounts(
            tx,
            answered.map(({ charge }) => charge.providerId),
        );
        for (const account of accounts) {
            const { provider } = account;
            account.next = account.membership;
            for (const result of answered.filter(({ charge }) => charge.providerId === provider.id)) {
                account.next = await membershipAfter(ctx, tx, { provider, membership: account.next }, result);
            }
        }
        await saveAccounts(ctx, tx, accounts);
    });
}
