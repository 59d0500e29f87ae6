CREATE TABLE reviews (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    seq bigint GENERATED ALWAYS AS IDENTITY,
    booking_id uuid NOT NULL UNIQUE REFERENCES bookings,
    provider_id uuid NOT NULL REFERENCES providers,
    hunter_id uuid NOT NULL REFERENCES users,
    rating int NOT NULL CHECK (rating BETWEEN 1 AND 5),
    text text CHECK (length(text) <= 2000),
    created_at timestamptz NOT NULL,
    -- Set by the administrator. A hidden review is neither listed nor counted.
    hidden_at timestamptz
);
CREATE INDEX shown_reviews ON reviews (provider_id, created_at, seq) INCLUDE (rating) WHERE hidden_at IS NULL;
CREATE INDEX ON reviews (hunter_id);

-- A trigger, so that the rating also follows deletions and edits made in the database console.
CREATE FUNCTION recount_rating() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    -- Locked by a statement of its own, so that the count below sees the review of whoever had the lock before.
    PERFORM FROM providers WHERE id IN (OLD.provider_id, NEW.provider_id) ORDER BY id FOR NO KEY UPDATE;
    UPDATE providers SET (rating_avg, rating_count) = (
        SELECT coalesce(avg(rating), 0), count(*) FROM reviews WHERE provider_id = providers.id AND hidden_at IS NULL
    ) WHERE id IN (OLD.provider_id, NEW.provider_id);
    RETURN NULL;
END $$;
CREATE TRIGGER recount AFTER INSERT OR DELETE OR UPDATE OF rating, hidden_at, provider_id ON reviews
    FOR EACH ROW EXECUTE FUNCTION recount_rating();
