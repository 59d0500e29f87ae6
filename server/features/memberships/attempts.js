import { after, DAY, MINUTE } from '@packstring/rules/durations';
import pMap from 'p-map';

import { firstCheckAt, GATEWAY_CONCURRENCY, lookUpCharge, sendCharge } from '../payments/index.js';
import { recordAnswers } from './answers.js';
import { saveMembership } from './save.js';
import { readAccounts } from './store.js';

// Longer than any call to the gateway. If the server dies while sending, the sweep takes over after this.
const SENDING_TIME = MINUTE;
// A charge that the gateway has not heard of in a day is given up, so it must not be on its way by then.
const RESEND_WINDOW = DAY - SENDING_TIME;

const readCharges = (db, chargeIds) => db.rows('SELECT * FROM charges WHERE id = ANY ($1)', [chargeIds]);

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
    const [earlier] = wanted.chargeId ? await readCharges(tx, [wanted.chargeId]) : [];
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
    if (charges.length === 0) return;
    const now = ctx.clock.now();
    const answered = await askAbout(charges, (charge) => lookUpCharge(ctx, charge, now));
    const rows = await readCharges(
        ctx.db,
        charges.map(({ id }) => id),
    );
    const refused = new Set(rows.filter(({ state }) => state === 'refused').map(({ id }) => id));
    await recordAnswers(
        ctx,
        answered.filter(({ charge, answer }) => answer.outcome === 'success' || refused.has(charge.id)),
    );
}

/** Reconciles the charges that these providers wait for. */
export async function reconcileAwaited(ctx, providerIds) {
    const accounts = await readAccounts(ctx.db, providerIds);
    const chargeIds = accounts.flatMap(({ membership }) => membership.awaited?.chargeId ?? []);
    if (chargeIds.length > 0) await reconcile(ctx, await readCharges(ctx.db, chargeIds));
}
