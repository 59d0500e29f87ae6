import { randomUUID } from 'node:crypto';

import { after, DAY, MINUTE } from '@packstring/rules/durations';
import pMap from 'p-map';

import { firstCheckAt, GATEWAY_CONCURRENCY, lookUpCharge, sendCharge } from '../payments/index.js';
import { recordAnswers } from './answers.js';
import { saveAccounts } from './save.js';
import { readAccounts } from './store.js';

// Longer than any call to the gateway. If the server dies while sending, the sweep takes over after this.
const SENDING_TIME = MINUTE;
// A charge that the gateway has not heard of in a day is given up, so it must not be on its way by then.
const RESEND_WINDOW = DAY - SENDING_TIME;

const readCharges = (db, chargeIds) => db.rows('SELECT * FROM charges WHERE id = ANY ($1)', [chargeIds]);

const insertCharges = (tx, charges, now) =>
    tx.rows(
        `WITH charge AS (
            INSERT INTO charges (id, payer_id, provider_id, amount_cents, terms, created_at, check_at)
            SELECT *, $2::timestamptz, $3::timestamptz FROM jsonb_to_recordset($1)
                AS wanted (id uuid, "payerId" uuid, "providerId" uuid, "amountCents" bigint, terms jsonb)
            RETURNING *
         ), history AS (INSERT INTO plan_charges (charge_id, provider_id) SELECT id, provider_id FROM charge)
         SELECT * FROM charge`,
        [JSON.stringify(charges), now, firstCheckAt(now)],
    );

/** Stores each locked account's `decision`, and gives the rows of `charges` that must be sent after the commit. */
export async function recordDecisions(ctx, tx, accounts) {
    const now = ctx.clock.now();
    const earlierIds = accounts.flatMap(({ decision }) => decision.charge?.chargeId ?? []);
    const earlier = earlierIds.length > 0 ? await readCharges(tx, earlierIds) : [];
    const resumed = earlier.filter(({ state }) => state !== 'refused');
    const fresh = [];

    function membershipAfter({ provider, decision: { membership, charge } }) {
        if (!charge) return membership;
        const { chargeId: earlierId, amountCents, ...terms } = charge;
        const id = resumed.some((open) => open.id === earlierId) ? earlierId : randomUUID();
        if (id !== earlierId) fresh.push({ id, payerId: provider.userId, providerId: provider.id, amountCents, terms });
        return { ...membership, awaited: { ...charge, chargeId: id }, sendingUntil: after(now, SENDING_TIME) };
    }

    await saveAccounts(
        ctx,
        tx,
        accounts.map((account) => ({ ...account, next: membershipAfter(account) })),
    );
    return fresh.length > 0 ? [...resumed, ...(await insertCharges(tx, fresh, now))] : resumed;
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
