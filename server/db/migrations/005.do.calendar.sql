CREATE TABLE slots (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    provider_id uuid NOT NULL REFERENCES providers,
    service_id uuid NOT NULL REFERENCES services,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    capacity int NOT NULL CHECK (capacity BETWEEN 1 AND 500),
    booked int NOT NULL DEFAULT 0 CHECK (booked >= 0),
    sold_elsewhere int NOT NULL DEFAULT 0 CHECK (sold_elsewhere >= 0),
    rate_cents int CHECK (rate_cents BETWEEN 1 AND 25000000),
    closed boolean NOT NULL DEFAULT false,
    -- Closed by a move to Gold and not yet reviewed by the provider.
    closed_by_gold boolean NOT NULL DEFAULT false,
    CHECK (closed OR NOT closed_by_gold),
    CHECK (booked + sold_elsewhere <= capacity),
    -- No block outlasts 61 days (60, and a change of clocks), which bounds every search for overlaps.
    CHECK (ends_at > starts_at AND ends_at - starts_at <= interval '61 days'),
    UNIQUE (service_id, starts_at, ends_at)
) WITH (fillfactor = 90);
CREATE INDEX ON slots (provider_id, ends_at, starts_at);

-- Whether another overlapping slot has already sold the guide or aircraft that this slot's service names.
CREATE FUNCTION resource_is_taken(slot slots, wanted_resource text) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN wanted_resource IS NOT NULL AND EXISTS (
        SELECT FROM slots other
        WHERE other.provider_id = slot.provider_id AND other.id <> slot.id
            AND other.ends_at > slot.starts_at AND other.ends_at < slot.ends_at + interval '62 days'
            AND other.starts_at < slot.ends_at
            AND other.booked + other.sold_elsewhere > 0
            AND (SELECT lower(resource) FROM services WHERE id = other.service_id) = lower(wanted_resource)
    );
END $$;

-- Why a slot cannot be booked. Null means that it is available.
CREATE FUNCTION slot_obstacle(slot slots, service services, now timestamptz) RETURNS text LANGUAGE sql STABLE
RETURN CASE
    WHEN now >= CASE service.bookable_until WHEN 'start' THEN slot.starts_at ELSE slot.ends_at END THEN 'past'
    WHEN slot.closed THEN 'closed'
    WHEN slot.booked + slot.sold_elsewhere >= slot.capacity THEN 'full'
    WHEN NOT service.active THEN 'service_paused'
    WHEN service.resource IS NOT NULL AND resource_is_taken(slot, service.resource) THEN 'resource_taken'
END;

-- The first moment from `since` on that lies in an available slot with that many places left, or null.
CREATE FUNCTION first_opening(service services, places int, since timestamptz, now timestamptz) RETURNS timestamptz
LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN (
        SELECT greatest(starts_at, since) FROM slots
        WHERE service_id = service.id AND starts_at > since - interval '62 days' AND ends_at > since
            AND capacity - booked - sold_elsewhere >= places AND slot_obstacle(slots, service, now) IS NULL
        ORDER BY starts_at LIMIT 1
    );
END $$;

-- Takes the places on every slot, or raises SQLSTATE PS409. The caller holds the lock of lock_calendar.
CREATE FUNCTION take_places(slot_ids uuid[], places int) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
    taken int;
BEGIN
    UPDATE slots SET booked = booked + places
    WHERE id = ANY (slot_ids) AND NOT closed AND booked + sold_elsewhere + places <= capacity;
    GET DIAGNOSTICS taken = ROW_COUNT;
    IF taken < cardinality(slot_ids) OR EXISTS (
        SELECT FROM slots JOIN services ON services.id = slots.service_id
        WHERE slots.id = ANY (slot_ids) AND services.resource IS NOT NULL
            AND resource_is_taken(slots, services.resource)
    ) THEN
        RAISE 'Slot no longer available' USING ERRCODE = 'PS409';
    END IF;
END $$;
