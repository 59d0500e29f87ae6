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

const COLUMNS = [
    'anchorAt',
    'periodStart',
    'periodEnd',
    'highestCents',
    'nextPlan',
    'isEnding',
    'pastDueSince',
    'retryAt',
    'awaited',
    'sendingUntil',
];

export const writeMembership = (tx, providerId, membership) =>
    tx.rows(
        `INSERT INTO memberships (provider_id, due_at, anchor_at, period_start, period_end, highest_cents, next_plan,
            is_ending, past_due_since, retry_at, awaited, sending_until)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
         ON CONFLICT (provider_id) DO UPDATE SET due_at = $2, anchor_at = $3, period_start = $4, period_end = $5,
            highest_cents = $6, next_plan = $7, is_ending = $8, past_due_since = $9, retry_at = $10, awaited = $11,
            sending_until = $12`,
        [providerId, dueAt(membership), ...COLUMNS.map((column) => membership[column])],
    );

/** The part of a membership that lives on the provider's row. */
export const standingOf = (membership) => [membership.plan, membership.status, listsUntil(membership)];

export const writeStanding = (tx, providerId, membership) =>
    tx.rows('UPDATE providers SET plan = $2, subscription_status = $3, plan_lists_until = $4 WHERE id = $1', [
        providerId,
        ...standingOf(membership),
    ]);
