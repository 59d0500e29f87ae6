-- A booking has one open proposal at most. It holds no places, and counts only while the booking is confirmed.
CREATE TABLE move_proposals (
    booking_id uuid PRIMARY KEY REFERENCES bookings,
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    proposed_by text NOT NULL CHECK (proposed_by IN ('hunter', 'provider')),
    slot_ids uuid[] NOT NULL,
    -- The booking's lines as they would be, so that what is accepted is what was shown.
    lines jsonb NOT NULL
);

CREATE TABLE calendar_feeds (
    provider_id uuid PRIMARY KEY REFERENCES providers,
    token text NOT NULL UNIQUE
);
