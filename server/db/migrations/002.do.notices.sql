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

CREATE FUNCTION add_notice(recipient uuid, notice_kind text, notice_data jsonb, now timestamptz)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO notices (user_id, kind, data, created_at) VALUES (recipient, notice_kind, notice_data, now);
END $$;
