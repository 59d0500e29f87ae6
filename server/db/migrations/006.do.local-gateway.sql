-- The local gateway's own memory. It stands for a vendor's systems, so nothing outside the gateway refers to it.
CREATE SCHEMA gateway;

CREATE TABLE gateway.operations (
    key text PRIMARY KEY,
    seq bigserial,
    kind text NOT NULL CHECK (kind IN ('charge', 'refund')),
    outcome text NOT NULL CHECK (outcome IN ('success', 'pending', 'declined', 'cancelled')),
    amount_cents bigint NOT NULL CHECK (amount_cents > 0),
    booking_id text,
    payout_account text,
    fee_cents bigint,
    refunded_charge text REFERENCES gateway.operations
);
