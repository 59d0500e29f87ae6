-- Every server keeps the listed providers in memory, and hears here of each change, also of one made in the console.
-- A change to a service updates its provider's row. Holds and payments never do, so their commits wait for no NOTIFY.
CREATE FUNCTION announce_listing() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('listing_changed', CASE WHEN TG_LEVEL = 'ROW' THEN coalesce(NEW.id, OLD.id)::text ELSE '' END);
    RETURN NULL;
END $$;
CREATE TRIGGER announce_listing AFTER INSERT OR UPDATE OR DELETE ON providers
    FOR EACH ROW EXECUTE FUNCTION announce_listing();
CREATE TRIGGER announce_no_listings AFTER TRUNCATE ON providers FOR EACH STATEMENT EXECUTE FUNCTION announce_listing();
