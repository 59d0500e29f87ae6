import { dueAt, listsUntil, NO_MEMBERSHIP } from '@packstring/rules/membership';

export const listPlans = (db) =>
    db.rows("SELECT * FROM plan_configs ORDER BY array_position('{bronze,silver,gold}', plan)");

/** An account is `{ provider, membership }`. Read it after taking the provider's lock, in a statement of its own. */
export async function readAccounts(db, providerIds) {
    const rows = await db.rows(
        `SELECT id, user_id, website_url, payout_ready, plan, subscription_status AS status, anchor_at, period_start,
            period_end, highest_cents, next_plan, is_ending, past_due_since, retry_at, awaited, sending_until
         FROM providers LEFT JOIN memberships ON provider_id = id WHERE id = ANY ($1)`,
        [providerIds],
    );
    return rows.map(({ id, userId, websiteUrl, payoutReady, ...membership }) => ({
        provider: { id, userId, websiteUrl, payoutReady },
        membership: membership.isEnding === null ? NO_MEMBERSHIP : membership,
    }));
}

export async function lockAccounts(tx, providerIds) {
    await tx.rows('SELECT FROM providers WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE', [providerIds]);
    return readAccounts(tx, providerIds);
}

const toRow = ({ provider, membership }) => ({
    provider_id: provider.id,
    anchor_at: membership.anchorAt,
    period_start: membership.periodStart,
    period_end: membership.periodEnd,
    highest_cents: membership.highestCents,
    next_plan: membership.nextPlan,
    is_ending: membership.isEnding,
    past_due_since: membership.pastDueSince,
    retry_at: membership.retryAt,
    awaited: membership.awaited,
    sending_until: membership.sendingUntil,
    due_at: dueAt(membership),
});

export const writeMemberships = (tx, accounts) =>
    tx.rows(
        `INSERT INTO memberships SELECT * FROM jsonb_populate_recordset(NULL::memberships, $1)
         ON CONFLICT (provider_id) DO UPDATE SET anchor_at = excluded.anchor_at, period_start = excluded.period_start,
            period_end = excluded.period_end, highest_cents = excluded.highest_cents, next_plan = excluded.next_plan,
            is_ending = excluded.is_ending, past_due_since = excluded.past_due_since, retry_at = excluded.retry_at,
            awaited = excluded.awaited, sending_until = excluded.sending_until, due_at = excluded.due_at`,
        [JSON.stringify(accounts.map(toRow))],
    );

/** The part of a membership that lives on the provider's row. */
export const standingOf = (membership) => [membership.plan, membership.status, listsUntil(membership)];

export const writeStanding = (tx, providerId, membership) =>
    tx.rows('UPDATE providers SET plan = $2, subscription_status = $3, plan_lists_until = $4 WHERE id = $1', [
        providerId,
        ...standingOf(membership),
    ]);
