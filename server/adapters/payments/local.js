const UNREACHABLE = { outcome: 'failure', reason: 'unreachable' };

function answerOf({ key, outcome }) {
    if (outcome === 'success') return { outcome, paymentRef: key };
    return outcome === 'pending' ? { outcome } : { outcome: 'failure', reason: outcome };
}

/** Accepts every request unless told to fail, and moves no real money. Its tables remember as a vendor would. */
export function createLocalGateway(db) {
    let forcedOutcomes = [];

    const find = (key) => db.row('SELECT key, outcome FROM gateway.operations WHERE key = $1', [key]);

    async function record(kind, outcome, { key, amountCents, bookingId, payoutAccount, feeCents, paymentRef }) {
        const inserted = await db.row(
            `INSERT INTO gateway.operations
                (key, kind, outcome, amount_cents, booking_id, payout_account, fee_cents, refunded_charge)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8) ON CONFLICT (key) DO NOTHING RETURNING key, outcome`,
            [key, kind, outcome, amountCents, bookingId, payoutAccount, feeCents, paymentRef],
        );
        return answerOf(inserted ?? (await find(key)));
    }

    async function operate(kind, request) {
        // A repeated key gets its first answer again, and so uses up no forced outcome.
        const earlier = forcedOutcomes.length > 0 && (await find(request.key));
        if (earlier) return answerOf(earlier);

        const outcome = forcedOutcomes.shift() ?? 'success';
        if (outcome === 'unreachable') return UNREACHABLE;
        if (outcome === 'pending' && kind === 'refund') return { outcome };
        if (outcome !== 'lost') return record(kind, outcome, request);
        await record(kind, 'success', request);
        return UNREACHABLE;
    }

    return {
        movesRealMoney: false,
        charge: (request) => operate('charge', request),
        refund: (request) => operate('refund', request),
        async lookUp({ key }) {
            const operation = await find(key);
            return operation ? answerOf(operation) : { outcome: 'absent' };
        },
        openPayoutAccount: async ({ key }) => ({ outcome: 'success', payoutAccount: `local-${key}` }),

        forceOutcomes(outcomes) {
            forcedOutcomes = [...outcomes];
        },
        settlePending: (outcome) =>
            db.rows("UPDATE gateway.operations SET outcome = $1, seq = DEFAULT WHERE outcome = 'pending'", [outcome]),
        async movements() {
            const moved = await db.rows(
                `SELECT moved.kind, moved.amount_cents, coalesce(charge.booking_id, moved.booking_id) AS booking_id
                 FROM gateway.operations moved LEFT JOIN gateway.operations charge ON charge.key = moved.refunded_charge
                 WHERE moved.outcome = 'success' ORDER BY moved.seq`,
            );
            return moved.map(({ bookingId, ...movement }) => (bookingId ? { ...movement, bookingId } : movement));
        },
    };
}
