-- One attempt to take money, for a booking or else for a plan. Its id is the gateway's idempotency key.
CREATE TABLE charges (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    payer_id uuid NOT NULL,
    provider_id uuid NOT NULL,
    booking_id uuid,
    amount_cents bigint NOT NULL CHECK (amount_cents > 0),
    -- What a success will mean, as it stood when the attempt began.
    terms jsonb NOT NULL,
    state text NOT NULL DEFAULT 'unknown' CHECK (state IN ('unknown', 'pending', 'succeeded', 'refused')),
    refusal_reason text,
    payment_ref text,
    created_at timestamptz NOT NULL,
    check_at timestamptz,
    CHECK ((check_at IS NOT NULL) = (state IN ('unknown', 'pending'))),
    CHECK ((payment_ref IS NOT NULL) = (state = 'succeeded'))
);
CREATE UNIQUE INDEX one_charge_for_a_booking ON charges (booking_id) WHERE state <> 'refused';
CREATE INDEX ON charges (check_at) WHERE check_at IS NOT NULL;

-- A charge is only ever returned whole, and once.
CREATE TABLE refunds (
    charge_id uuid PRIMARY KEY REFERENCES charges,
    key uuid NOT NULL DEFAULT gen_random_uuid(),
    created_at timestamptz NOT NULL,
    retry_at timestamptz,
    sent_at timestamptz,
    CHECK ((retry_at IS NULL) = (sent_at IS NOT NULL))
);
CREATE INDEX ON refunds (retry_at) WHERE retry_at IS NOT NULL;

-- True for the one caller that may act on the success, in the same transaction.
CREATE FUNCTION mark_charge_succeeded(charge uuid, reference text) RETURNS boolean LANGUAGE plpgsql AS $$
BEGIN
    UPDATE charges SET state = 'succeeded', payment_ref = reference, check_at = NULL
    WHERE id = charge AND state IN ('unknown', 'pending');
    RETURN FOUND;
END $$;
