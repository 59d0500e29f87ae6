const CHECKPOINT_AFTER_BYTES = 16 * 1024 * 1024;

const WORN_TABLES = `
    SELECT relid::regclass::text AS name FROM pg_stat_all_tables JOIN pg_class ON pg_class.oid = relid
    WHERE relkind = 'r' AND greatest(n_dead_tup, n_mod_since_analyze) > 200 + reltuples / 10`;

const LOG_SINCE_CHECKPOINT = 'SELECT pg_current_wal_lsn() - redo_lsn AS bytes FROM pg_control_checkpoint()';

/** What PostgreSQL's autovacuum and checkpointer do, for the embedded database, which has neither. */
export async function keepUp(pool) {
    await pool.query('SELECT pg_stat_force_next_flush()');
    // One table a statement, so that requests get the connection in between.
    for (const { name } of (await pool.query(WORN_TABLES)).rows) await pool.query(`VACUUM (ANALYZE) ${name}`);
    const [{ bytes }] = (await pool.query(LOG_SINCE_CHECKPOINT)).rows;
    if (bytes > CHECKPOINT_AFTER_BYTES) await pool.query('CHECKPOINT');
}
