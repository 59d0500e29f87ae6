import { after, DAY, MINUTE } from '@packstring/rules/durations';
import { afterNonPayment, afterPayment } from '@packstring/rules/membership';
import pMap from 'p-map';

import {
    firstCheckAt,
    GATEWAY_CONCURRENCY,
    lookUpCharge,
    markChargeSucceeded,
    oweRefund,
    sendCharge,
    sendRefund,
} from '../payments/index.js';
import { saveMembership } from './save.js';
import { lockAccounts } from './store.js';

// Longer than any call to the gateway. If the server dies while sending, the sweep takes over after this.
const SENDING_TIME = MINUTE;
// A charge that the gateway has not heard of in a day is given up, so it must not be on its way by then.
const RESEND_WINDOW = DAY - SENDING_TIME;

export const readCharge = (db, chargeId) => db.row('SELECT * FROM charges WHERE id = $1', [chargeId]);

const insertCharge = (tx, provider, { amountCents, ...terms }, now) =>
    tx.row(
        `WITH charge AS (
            INSERT INTO charges (payer_id, provider_id, amount_cents, terms, created_at, check_at)
            VALUES ($1, $2, $3, $4, $5, $6) RETURNING *
         ), history AS (INSERT INTO plan_charges (charge_id, provider_id) SELECT id, provider_id FROM charge)
         SELECT * FROM charge`,
        [provider.userId, provider.id, amountCents, terms, now, firstCheckAt(now)],
    );

/** Records the attempt that a decision asks for, and gives its row of `charges`, to be sent after the commit. */
export async function beginAttempt(ctx, tx, account, { membership, charge: wanted }) {
    const now = ctx.clock.now();
    const earlier = wanted.chargeId && (await readCharge(tx, wanted.chargeId));
    const charge =
        earlier && earlier.state !== 'refused' ? earlier : await insertCharge(tx, account.provider, wanted, now);
    const awaited = { ...wanted, chargeId: charge.id };
    await saveMembership(ctx, tx, account, { ...membership, awaited, sendingUntil: after(now, SENDING_TIME) });
    return charge;
}

async function askGateway(ctx, charge) {
    const now = ctx.clock.now();
    const maySend = charge.state === 'unknown' && now < after(charge.createdAt, RESEND_WINDOW);
    const answer = maySend && (await sendCharge(ctx, charge));
    // An answer to a renewal that got lost must not make a provider who has paid past due.
    const needsLookUp = !answer || (answer.reason === 'unreachable' && charge.terms.kind === 'renewal');
    if (!needsLookUp) return answer;
    const found = await lookUpCharge(ctx, charge, now);
    return found.outcome === 'absent' ? { outcome: 'failure', reason: 'unreachable' } : found;
}

const isAwaited = ({ membership }, charge) => membership.awaited?.chargeId === charge.id;

async function acceptPayment(ctx, tx, account, charge, paymentRef) {
    const { provider, membership } = account;
    if (!(await markChargeSucceeded(tx, charge, paymentRef))) return membership;
    const now = ctx.clock.now();
    const lostItsWebsite = charge.terms.plan === 'gold' && !provider.websiteUrl;
    if (!isAwaited(account, charge) || lostItsWebsite) {
        await oweRefund(tx, charge.id, now);
        tx.afterCommit(() => sendRefund(ctx, charge.id));
        return isAwaited(account, charge) ? { ...membership, awaited: null } : membership;
    }
    const paid = afterPayment(membership, charge.terms, now);
    await tx.rows('UPDATE plan_charges SET covers_from = $2, covers_until = $3 WHERE charge_id = $1', [
        charge.id,
        charge.terms.kind === 'upgrade' ? charge.createdAt : paid.periodStart,
        paid.periodEnd,
    ]);
    return paid;
}

async function recordAnswer(ctx, tx, account, { charge, answer }) {
    let next = account.membership;
    if (answer.outcome === 'success') next = await acceptPayment(ctx, tx, account, charge, answer.paymentRef);
    else if (isAwaited(account, charge)) next = afterNonPayment(next, charge.terms, answer, ctx.clock.now());
    if (isAwaited(account, charge) || !next.awaited) next = { ...next, sendingUntil: null };
    await saveMembership(ctx, tx, account, next);
    account.membership = next;
}

async function recordAnswers(ctx, answered) {
    if (answered.length === 0) return;
    await ctx.db.transaction(async (tx) => {
        const accounts = await lockAccounts(
            tx,
            answered.map(({ charge }) => charge.providerId),
        );
        for (const result of answered) {
            const account = accounts.find(({ provider }) => provider.id === result.charge.providerId);
            await recordAnswer(ctx, tx, account, result);
        }
    });
}

const askAbout = (charges, ask) =>
    pMap(charges, async (charge) => ({ charge, answer: await ask(charge) }), { concurrency: GATEWAY_CONCURRENCY });

/** Sends committed attempts, acts on the answers and gives them. */
export async function collect(ctx, charges) {
    const answered = await askAbout(charges, (charge) => askGateway(ctx, charge));
    await recordAnswers(ctx, answered);
    return answered.map(({ answer }) => answer);
}

/** Finds out what became of attempts, without moving money, and acts on those that have ended. */
export async function reconcile(ctx, charges) {
    const now = ctx.clock.now();
    const answered = await askAbout(charges, (charge) => lookUpCharge(ctx, charge, now));
    const hasEnded = ({ answer }) =>
        answer.outcome === 'success' || (answer.outcome === 'failure' && answer.reason !== 'unreachable');
    await recordAnswers(ctx, answered.filter(hasEnded));
}
