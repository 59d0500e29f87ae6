const total = (rows, amountOf) => rows.reduce((sum, row) => sum + amountOf(row), 0);

function groupBy(rows, keyOf) {
    const groups = new Map();
    for (const row of rows) groups.get(keyOf(row))?.push(row) ?? groups.set(keyOf(row), [row]);
    return (key) => groups.get(key) ?? [];
}

/** Compares the database, the gateway's operations and the acknowledgements. Gives the cases that break each promise. */
export async function audit(db, operations, acknowledged) {
    const bookings = await db.rows('SELECT id, status, paid_at, subtotal_cents, payment_ref FROM bookings');
    const statusOf = new Map(bookings.map(({ id, status, paidAt }) => [id, paidAt && status]));
    const ledgerOf = groupBy(await db.rows('SELECT booking_id, amount_cents FROM ledger'), (line) => line.bookingId);
    const payers = await db.rows('SELECT id::text, provider_id FROM charges WHERE booking_id IS NULL');
    const providerOf = new Map(payers.map(({ id, providerId }) => [id, providerId]));

    const charges = operations.filter(({ kind }) => kind === 'charge');
    const refundsOf = groupBy(operations, (operation) => operation.refundedCharge);
    const chargesOf = groupBy(charges, (charge) => charge.bookingId);
    const keptOf = (charge) => charge.amountCents - total(refundsOf(charge.key), (refund) => refund.amountCents);
    const kept = charges.filter((charge) => keptOf(charge) !== 0);
    const planChargesOf = groupBy(kept, (charge) => providerOf.get(charge.key));
    const paymentRefs = new Set(bookings.map(({ paymentRef }) => paymentRef));

    const faults = {
        'no slot is oversold or miscounted': await db.rows(
            `SELECT slots.id FROM slots LEFT JOIN (
                SELECT slot_ids[1] AS id, sum(quantity) AS places FROM bookings
                WHERE status IN ('held', 'confirmed', 'completed') GROUP BY 1) live USING (id)
             WHERE booked <> coalesce(places, 0) OR places > capacity`,
        ),
        'no acknowledged booking is lost': [...acknowledged.paid].filter((id) => !statusOf.get(id)),
        'no acknowledged cancellation is lost': [...acknowledged.cancelled].filter(
            ([id, status]) => statusOf.get(id) !== status,
        ),
        'nobody is charged twice': bookings.filter(({ id }) => chargesOf(id).length > 1),
        'nobody is refunded twice': charges.filter(({ key }) => refundsOf(key).length > 1),
        'every charge is a booking or a plan, or was returned': kept.filter(
            ({ key }) => !paymentRefs.has(key) && !providerOf.has(key),
        ),
        'the ledger equals the gateway for every booking': bookings.filter(
            ({ id }) => total(chargesOf(id), keptOf) !== total(ledgerOf(id), (line) => line.amountCents),
        ),
        'every plan is paid once for each of its two months': (
            await db.rows('SELECT id, subscription_status FROM providers')
        ).filter(({ id, subscriptionStatus }) => planChargesOf(id).length !== 2 || subscriptionStatus !== 'active'),
        'nothing is left open': await db.rows(
            `SELECT id FROM charges WHERE check_at IS NOT NULL
             UNION ALL SELECT charge_id FROM refunds WHERE sent_at IS NULL
             UNION ALL SELECT id FROM bookings WHERE status = 'held'`,
        ),
        'no request is answered with 500': acknowledged.serverErrors,
    };
    const figures = {
        paid: bookings.filter(({ paidAt }) => paidAt).length,
        refunds: operations.length - charges.length,
        latePaymentsReturned: bookings.filter(({ id, paidAt }) => !paidAt && chargesOf(id).length > 0).length,
        ledgerCents: total(bookings, ({ id }) => total(ledgerOf(id), (line) => line.amountCents)),
        gatewayCents: total(
            kept.filter(({ bookingId }) => bookingId),
            keptOf,
        ),
    };
    return { faults, figures };
}
