CREATE TABLE notices (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    seq bigint GENERATED ALWAYS AS IDENTITY,
    user_id uuid NOT NULL REFERENCES users,
    kind text NOT NULL,
    data jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    read_at timestamptz
);
CREATE INDEX ON notices (user_id, seq);

-- A token ends with its session, so a phone that has signed out hears nothing more.
CREATE TABLE devices (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    platform text NOT NULL CHECK (platform IN ('ios', 'android')),
    token text NOT NULL
);
CREATE INDEX ON devices (token);

-- One unsent push, or an e-mail where session_id is null. That column has no foreign key, so that a sign-out can
-- never fail the payment that is adding a notice.
CREATE TABLE notice_deliveries (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    notice_id uuid NOT NULL REFERENCES notices ON DELETE CASCADE,
    session_id uuid,
    attempts integer NOT NULL DEFAULT 0,
    due_at timestamptz NOT NULL
);
CREATE INDEX ON notice_deliveries (notice_id);
CREATE INDEX ON notice_deliveries (due_at);

CREATE FUNCTION add_notice(recipient uuid, notice_kind text, notice_data jsonb, now timestamptz)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
    added uuid;
BEGIN
    INSERT INTO notices (user_id, kind, data, created_at) VALUES (recipient, notice_kind, notice_data, now)
    RETURNING id INTO added;

    INSERT INTO notice_deliveries (notice_id, session_id, due_at)
    SELECT added, devices.session_id, now FROM sessions JOIN devices ON devices.session_id = sessions.id
    WHERE sessions.user_id = recipient AND sessions.expires_at > now
    UNION ALL
    SELECT added, NULL, now WHERE notice_kind IN
        ('booking_confirmed', 'booking_canceled', 'booking_refunded', 'payment_returned', 'renewal_failed');
END $$;
