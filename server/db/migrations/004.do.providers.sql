CREATE TABLE plan_configs (
    plan text PRIMARY KEY CHECK (plan IN ('bronze', 'silver', 'gold')),
    monthly_cents int NOT NULL CHECK (monthly_cents > 0),
    flat_fee_cents int NOT NULL CHECK (flat_fee_cents >= 0),
    percent_bps int NOT NULL CHECK (percent_bps >= 0),
    in_app_booking boolean NOT NULL,
    -- The fee may never exceed the smallest booking, $10.
    CHECK (flat_fee_cents + percent_bps / 10.0 <= 1000)
);
INSERT INTO plan_configs VALUES
    ('bronze', 1499, 500, 500, true),
    ('silver', 3499, 500, 0, true),
    ('gold', 7499, 0, 0, false);

CREATE TABLE providers (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL UNIQUE REFERENCES users,
    business_name text NOT NULL,
    categories text[] NOT NULL,
    bio text NOT NULL DEFAULT '' CHECK (length(bio) <= 2000),
    photos text[] NOT NULL DEFAULT '{}' CHECK (cardinality(photos) <= 10),
    base_lat float8 NOT NULL CHECK (base_lat BETWEEN -90 AND 90),
    base_lng float8 NOT NULL CHECK (base_lng BETWEEN -180 AND 180),
    -- A base may be a home, so search and everything that hunters see use these instead.
    public_lat float8 GENERATED ALWAYS AS (round(base_lat::numeric, 2)) STORED,
    public_lng float8 GENERATED ALWAYS AS (round(base_lng::numeric, 2)) STORED,
    base_label text NOT NULL DEFAULT '',
    service_radius_miles int NOT NULL CHECK (service_radius_miles BETWEEN 0 AND 1000),
    time_zone text NOT NULL,
    website_url text CHECK (website_url LIKE 'https://%'),
    licence_number text,
    -- Gold's custom profile. It is kept on other plans, and shown only on Gold.
    showcase jsonb NOT NULL DEFAULT '{}',
    plan text NOT NULL DEFAULT 'none' CHECK (plan IN ('none', 'bronze', 'silver', 'gold')),
    subscription_status text NOT NULL DEFAULT 'canceled'
        CHECK (subscription_status IN ('active', 'past_due', 'canceled')),
    -- How long the plan lists the profile: without end while it renews, else its last day or the end of the grace.
    plan_lists_until timestamptz,
    payout_account text,
    payout_ready boolean GENERATED ALWAYS AS (payout_account IS NOT NULL) STORED,
    visible boolean NOT NULL DEFAULT true,
    suspended_at timestamptz,
    deleted_at timestamptz,
    rating_avg float8 NOT NULL DEFAULT 0,
    rating_count int NOT NULL DEFAULT 0 CHECK (rating_count >= 0),
    is_sample boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    -- Both are set by decide_listing. A profile is listed exactly while listed_until is later than the clock.
    missing text[] NOT NULL DEFAULT '{}',
    listed_until timestamptz,
    CHECK (plan <> 'gold' OR website_url IS NOT NULL)
);

CREATE TABLE services (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    seq bigint GENERATED ALWAYS AS IDENTITY,
    provider_id uuid NOT NULL REFERENCES providers,
    title text NOT NULL,
    category text NOT NULL,
    price_unit text NOT NULL CHECK (price_unit IN ('day', 'person', 'item', 'flat')),
    price_cents int NOT NULL CHECK (price_cents BETWEEN 1 AND 25000000),
    duration_hours float8 NOT NULL CHECK (duration_hours > 0),
    included text NOT NULL DEFAULT '',
    not_included text NOT NULL DEFAULT '',
    meeting_instructions text NOT NULL DEFAULT '',
    max_party_size int CHECK (max_party_size BETWEEN 1 AND 500),
    bookable_until text NOT NULL CHECK (bookable_until IN ('start', 'end')),
    resource text,
    active boolean NOT NULL DEFAULT true,
    archived_at timestamptz,
    CHECK (archived_at IS NULL OR NOT active),
    CHECK (price_unit <> 'flat' OR price_cents >= 1000)
);
CREATE INDEX ON services (provider_id, seq);

-- The listing rule lives here so that it also holds for edits made in the database console.
CREATE FUNCTION decide_listing() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.missing := array_remove(ARRAY[
        CASE WHEN NEW.plan = 'none' OR NEW.subscription_status = 'canceled' THEN 'plan' END,
        CASE WHEN NEW.plan <> 'gold' AND NEW.payout_account IS NULL THEN 'payout' END,
        CASE WHEN NOT EXISTS (SELECT FROM services WHERE provider_id = NEW.id AND active) THEN 'service' END,
        CASE WHEN NOT NEW.visible THEN 'visible' END,
        CASE WHEN NEW.suspended_at IS NOT NULL THEN 'suspended' END,
        CASE WHEN NEW.deleted_at IS NOT NULL THEN 'deleted' END
    ], NULL);
    NEW.listed_until := CASE WHEN NEW.missing = '{}' THEN coalesce(NEW.plan_lists_until, 'infinity') END;
    RETURN NEW;
END $$;
CREATE TRIGGER decide_listing BEFORE INSERT OR UPDATE ON providers FOR EACH ROW EXECUTE FUNCTION decide_listing();

CREATE FUNCTION relist_provider_of_service() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE providers SET missing = missing WHERE id = coalesce(NEW.provider_id, OLD.provider_id);
    RETURN NULL;
END $$;
CREATE TRIGGER relist AFTER INSERT OR UPDATE OR DELETE ON services
    FOR EACH ROW EXECUTE FUNCTION relist_provider_of_service();

CREATE TABLE gold_insights (
    provider_id uuid NOT NULL REFERENCES providers,
    month text COLLATE "C" NOT NULL,
    views int NOT NULL,
    website_taps int NOT NULL,
    PRIMARY KEY (provider_id, month)
);

-- Who has been counted today: a hash of visitor, provider, kind and day, which goes when the day ends.
CREATE TABLE counted_visits (
    mark text PRIMARY KEY,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON counted_visits (expires_at);
