-- The billing dates of a provider's plan. The plan itself and its status are columns of providers.
CREATE TABLE memberships (
    provider_id uuid PRIMARY KEY REFERENCES providers,
    -- The moment of subscribing. Every period ends a whole number of months after it.
    anchor_at timestamptz,
    period_start timestamptz,
    period_end timestamptz CHECK (period_end > period_start),
    highest_cents int NOT NULL CHECK (highest_cents >= 0),
    next_plan text REFERENCES plan_configs,
    is_ending boolean NOT NULL,
    past_due_since timestamptz,
    retry_at timestamptz,
    -- The one unresolved charge that is still wanted. Any other that succeeds is refunded.
    awaited jsonb,
    sending_until timestamptz,
    -- When the sweep must next look at this row.
    due_at timestamptz
) WITH (fillfactor = 90);
CREATE INDEX ON memberships (due_at) WHERE due_at IS NOT NULL;

-- The billing history. The dates are what a charge bought, and stay empty if it bought nothing.
CREATE TABLE plan_charges (
    charge_id uuid PRIMARY KEY REFERENCES charges,
    seq bigint GENERATED ALWAYS AS IDENTITY,
    provider_id uuid NOT NULL REFERENCES providers,
    covers_from timestamptz,
    covers_until timestamptz
);
CREATE INDEX ON plan_charges (provider_id, seq);
