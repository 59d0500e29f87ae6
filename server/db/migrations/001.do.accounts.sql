CREATE TABLE settings (
    name text PRIMARY KEY,
    value jsonb NOT NULL
);

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text UNIQUE,
    display_name text NOT NULL DEFAULT '',
    roles text[] NOT NULL DEFAULT '{}' CHECK (roles <@ '{hunter,pro}'),
    is_sample boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    deleted_at timestamptz,
    CHECK ((email IS NULL) = (deleted_at IS NOT NULL))
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- Servers remember who is signed in, so each must hear of a change, whoever made it.
CREATE FUNCTION announce_account_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('account_changed', to_jsonb(OLD) ->> TG_ARGV[0]);
    RETURN NULL;
END $$;
CREATE TRIGGER announce AFTER UPDATE OF roles, deleted_at ON users
    FOR EACH ROW EXECUTE FUNCTION announce_account_change('id');
CREATE TRIGGER announce AFTER DELETE ON sessions
    FOR EACH ROW EXECUTE FUNCTION announce_account_change('user_id');

-- The address is kept as a keyed hash too: whoever only asks for a code has no account to delete.
CREATE TABLE sign_in_codes (
    address_hash text PRIMARY KEY,
    code_hash text,
    expires_at timestamptz,
    wrong_tries int NOT NULL DEFAULT 0,
    locked_until timestamptz,
    touched_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_codes (touched_at);

CREATE UNLOGGED TABLE rate_windows (
    key text PRIMARY KEY,
    ends_at timestamptz NOT NULL,
    used bigint NOT NULL
);
CREATE INDEX ON rate_windows (ends_at);

-- Carries socket packets that are too large for NOTIFY between servers. The adapter sets its shape.
CREATE UNLOGGED TABLE socket_io_attachments (
    id bigserial UNIQUE,
    created_at timestamptz DEFAULT now(),
    payload bytea
);
