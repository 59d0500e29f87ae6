// What a provider's request does to a membership. A decision is `{ kind, membership, charge? }`: the membership from
// now on, and a charge that changes it further only if it succeeds.
import { afterPayment, asOf, ended, isDue, isOwing, monthCharge, unlessAwaited } from './membership.js';
import { isUpgrade, upgradeCents } from './plans.js';
import { conflict } from './refusal.js';

const charging = (kind, membership, charge) => ({ kind, membership, charge: unlessAwaited(membership, charge) });

const carryingOn = (membership) => ({ ...membership, isEnding: false, nextPlan: null, awaited: null });

function upgrade(membership, plan, { plans, now }) {
    if (membership.status === 'past_due') {
        throw conflict('past_due', 'Pay the overdue renewal before moving to a higher plan.');
    }
    if (isOwing(membership, now)) {
        throw conflict('payment_under_way', 'Your renewal is being paid. Move up once it has gone through.');
    }
    const month = monthCharge('upgrade', plan, plans);
    const amountCents = upgradeCents(membership, month.monthlyCents, now);
    if (amountCents > 0) return charging('upgrade', membership, { ...month, amountCents });
    return { kind: 'upgrade', membership: { ...carryingOn(membership), plan } };
}

function keep(membership, now) {
    if (isOwing(membership, now)) return { kind: 'none', membership };
    const hasUndo = membership.nextPlan || membership.awaited;
    return { kind: membership.isEnding ? 'resume' : hasUndo ? 'undo' : 'none', membership: carryingOn(membership) };
}

/** Asking for the present plan undoes a downgrade, a cancellation or an upgrade that is still pending. */
export function decideChange(membership, { plan, now: atOnce }, terms) {
    if (membership.status === 'canceled') throw conflict('no_plan', 'There is no plan to change. Subscribe first.');
    if (plan === membership.plan) return keep(membership, terms.now);
    if (isUpgrade(membership.plan, plan)) return upgrade(membership, plan, terms);
    return atOnce || isOwing(membership, terms.now)
        ? { kind: 'switch', membership: { ...carryingOn(membership), plan } }
        : { kind: 'downgrade', membership: { ...carryingOn(membership), nextPlan: plan } };
}

/** While a renewal is owed, subscribing pays it by hand, on the same plan or a lower one. */
export function decideSubscribe(membership, { plan }, terms) {
    const { plans, now } = terms;
    if (membership.status === 'canceled') return charging('start', membership, monthCharge('start', plan, plans));
    if (isOwing(membership, now)) {
        const owing = decideChange(membership, { plan }, terms).membership;
        return charging('pay', owing, monthCharge('renewal', plan, plans));
    }
    if (plan !== membership.plan) throw conflict('already_subscribed', 'You already have a plan. Change it instead.');
    return membership.isEnding ? keep(membership, now) : { kind: 'none', membership };
}

export function decideCancel(membership, _, { now }) {
    if (membership.status === 'canceled' || isOwing(membership, now)) {
        return { kind: 'end', membership: ended(membership) };
    }
    return { kind: 'cancel', membership: { ...carryingOn(membership), isEnding: true } };
}

/** What the server does unasked. */
export function decideRenewal(stored, { plans, now }) {
    const membership = asOf(stored, now);
    if (!isDue(membership, now)) return { kind: 'none', membership };
    return charging('renewal', membership, monthCharge('renewal', membership.plan, plans));
}

export const DECISIONS = { subscribe: decideSubscribe, change: decideChange, cancel: decideCancel };

/** The membership that a decision leads to if its charge succeeds. */
export const outcomeOf = ({ membership, charge }, now) => (charge ? afterPayment(membership, charge, now) : membership);
