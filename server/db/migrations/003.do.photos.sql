CREATE TABLE photos (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL REFERENCES users,
    list_size bytea NOT NULL,
    full_size bytea NOT NULL,
    on_profile boolean NOT NULL DEFAULT false,
    -- The people to whom the owner sent it in a message.
    shared_with uuid[] NOT NULL DEFAULT '{}',
    -- When it was uploaded or last taken off the profile.
    idle_since timestamptz NOT NULL
);
-- The pictures are compressed already.
ALTER TABLE photos ALTER list_size SET STORAGE EXTERNAL, ALTER full_size SET STORAGE EXTERNAL;
CREATE INDEX ON photos (owner_id);
CREATE INDEX unused_photos ON photos (idle_since) WHERE NOT on_profile AND shared_with = '{}';
