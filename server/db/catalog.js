// What backup and restore need to know of any schema, so that a new migration needs no change to them.

const OWN_SCHEMA = "nspname <> 'information_schema' AND nspname NOT LIKE 'pg\\_%'";
// A hosted PostgreSQL may come with extensions, whose tables are not ours.
const OWN_RELATION = `${OWN_SCHEMA} AND NOT EXISTS (SELECT FROM pg_depend WHERE objid = pg_class.oid AND deptype = 'e')`;

/** Names come quoted for SQL. Generated columns are left out, since the database computes them again. */
export async function listTables(client) {
    const { rows } = await client.query(`
        SELECT format('%I.%I', nspname, relname) AS name, relpersistence = 'u' AS "isTransient", (
            SELECT json_agg(json_build_object('name', quote_ident(attname), 'type', format_type(atttypid, atttypmod))
                ORDER BY attnum)
            FROM pg_attribute WHERE attrelid = pg_class.oid AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
        ) AS columns
        FROM pg_class JOIN pg_namespace ON pg_namespace.oid = relnamespace
        WHERE relkind = 'r' AND ${OWN_RELATION} ORDER BY nspname, relname`);
    return rows;
}

/** The migrations keep their own table. */
export const listDataTables = async (client) =>
    (await listTables(client)).filter(({ name }) => !name.endsWith('.schemaversion'));

export async function listUsedSequences(client) {
    const { rows } = await client.query(`
        SELECT * FROM (
            SELECT format('%I.%I', nspname, relname) AS name, pg_sequence_last_value(pg_class.oid)::text AS value
            FROM pg_class JOIN pg_namespace ON pg_namespace.oid = relnamespace WHERE relkind = 'S' AND ${OWN_RELATION}
        ) sequences WHERE value IS NOT NULL ORDER BY name`);
    return rows;
}

/** The statements that take each foreign key and trigger out of the way, and that put it back. */
export async function listGuards(client) {
    const { rows } = await client.query(`
        WITH own AS (
            SELECT pg_class.oid FROM pg_class JOIN pg_namespace ON pg_namespace.oid = relnamespace WHERE ${OWN_RELATION}
        )
        SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname) AS lift,
            format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) AS reinstate
        FROM pg_constraint WHERE contype = 'f' AND conparentid = 0 AND conrelid IN (TABLE own)
        UNION ALL
        SELECT format('ALTER TABLE %s DISABLE TRIGGER %I', tgrelid::regclass, tgname),
            format('ALTER TABLE %s ENABLE TRIGGER %I', tgrelid::regclass, tgname)
        FROM pg_trigger WHERE NOT tgisinternal AND tgenabled = 'O' AND tgrelid IN (TABLE own)`);
    return rows;
}
