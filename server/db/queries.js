import pg from 'pg';

// Counts and cents come as bigint, and all stay far below 2^53.
export const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const camelCase = (column) => column.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

const statements = new Map();

function statementFor(text) {
    if (!statements.has(text)) statements.set(text, { name: `s${statements.size}` });
    return statements.get(text);
}

/** Every statement is prepared, so its text must never hold a value. Columns come back in camelCase. */
function queriesOn(client) {
    async function rows(text, values) {
        const statement = statementFor(text);
        const result = await client.query({ name: statement.name, text, values, rowMode: 'array' });
        const keys = (statement.keys ??= result.fields.map((field) => camelCase(field.name)));
        return result.rows.map((cells) => {
            const record = {};
            for (let column = 0; column < keys.length; column++) record[keys[column]] = cells[column];
            return record;
        });
    }
    return { rows, row: async (text, values) => (await rows(text, values))[0] };
}

export function wrapPool(pool) {
    /**
     * Inside `work`, query only through `tx`: the embedded database has one connection.
     * `tx.afterCommit(step)` is for what must not happen on a rollback, such as telling sockets or sending money.
     */
    async function transaction(work) {
        const client = await pool.connect();
        const steps = [];
        let result;
        try {
            await client.query('BEGIN');
            result = await work({ ...queriesOn(client), afterCommit: (step) => steps.push(step) });
            await client.query('COMMIT');
        } catch (error) {
            await client.query('ROLLBACK');
            throw error;
        } finally {
            client.release();
        }
        for (const step of steps) await step();
        return result;
    }
    return { ...queriesOn(pool), transaction };
}
