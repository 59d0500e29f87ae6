CREATE TABLE reports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    seq bigint GENERATED ALWAYS AS IDENTITY,
    -- A report on a booking is a dispute.
    kind text NOT NULL CHECK (kind IN ('thread', 'profile', 'booking')),
    reporter_id uuid NOT NULL REFERENCES users,
    reported_id uuid NOT NULL REFERENCES users,
    -- The business concerned, also when it is the one that reports.
    provider_id uuid NOT NULL REFERENCES providers,
    conversation_id uuid REFERENCES conversations,
    booking_id uuid REFERENCES bookings,
    reason text NOT NULL,
    details text NOT NULL CHECK (length(details) <= 2000),
    created_at timestamptz NOT NULL,
    closed_at timestamptz,
    resolution text,
    CHECK (reporter_id <> reported_id),
    CHECK ((kind = 'thread') = (conversation_id IS NOT NULL)),
    CHECK ((kind = 'booking') = (booking_id IS NOT NULL))
);
CREATE INDEX ON reports (reporter_id, created_at);
CREATE INDEX open_reports_by_provider ON reports (provider_id) WHERE closed_at IS NULL;
