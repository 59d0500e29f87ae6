import { inZone } from '@packstring/rules/localTime';

import { PAGE_SIZE, toPage } from '../../http/paging.js';
import { billedProvider } from './request.js';

function stateOf({ state, refundedAt, refundOwed }) {
    if (state === 'refused') return 'failed';
    if (state !== 'succeeded') return state;
    if (refundedAt) return 'refunded';
    return refundOwed ? 'refund_owed' : 'paid';
}

const present = (row) => ({
    id: row.id,
    kind: row.terms.kind,
    plan: row.terms.plan,
    amountCents: row.amountCents,
    state: stateOf(row),
    reason: row.refusalReason,
    coversFrom: row.coversFrom,
    coversUntil: row.coversUntil,
    createdAt: row.createdAt,
});

export async function billingHistory({ db }, user, { cursor: [before] = [Number.MAX_SAFE_INTEGER] }) {
    const provider = await billedProvider(db, user);
    const rows = await db.rows(
        `SELECT charges.*, seq, covers_from, covers_until, sent_at AS refunded_at, retry_at IS NOT NULL AS refund_owed
         FROM plan_charges JOIN charges ON charges.id = plan_charges.charge_id
         LEFT JOIN refunds ON refunds.charge_id = charges.id
         WHERE plan_charges.provider_id = $1 AND seq < $2 ORDER BY seq DESC LIMIT $3`,
        [provider.id, before, PAGE_SIZE + 1],
    );
    return toPage(rows, { placeOf: ({ seq }) => [seq], present });
}

/** Sales less refunds, from the first month with any of the last twelve up to this one. A year takes in a season. */
export async function recentSales({ db, clock }, user) {
    const provider = await billedProvider(db, user);
    const thisMonth = inZone(clock.now(), provider.timeZone).startOf('month');
    const months = Array.from({ length: 12 }, (_, ago) => thisMonth.clone().subtract(ago, 'months').format('YYYY-MM'));
    const { firstMonth, ...totals } = await db.row(
        `SELECT min(month) AS first_month, greatest(sum(amount_cents), 0) AS sales_cents,
            greatest(sum(sign(amount_cents)), 0) AS bookings
         FROM ledger WHERE provider_id = $1 AND month BETWEEN $2 AND $3`,
        [provider.id, months.at(-1), months[0]],
    );
    return { months: months.indexOf(firstMonth) + 1, ...totals };
}
