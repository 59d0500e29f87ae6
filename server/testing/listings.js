/**
 * Writes many listed providers straight into the database, each with one service, and gives their ids in order.
 * A listing is `{ lat, lng, serviceRadiusMiles, categories, listedUntil? }`.
 */
export async function insertListings(db, listings) {
    const rows = listings.map((listing) => ({ ...listing, id: crypto.randomUUID() }));
    const given = `jsonb_to_recordset($1) AS given
        (id uuid, lat float8, lng float8, "serviceRadiusMiles" int, categories text[], "listedUntil" timestamptz)`;
    const statements = [
        `INSERT INTO users (id, email, display_name, roles, created_at)
         SELECT id, id || '@example.com', 'Sample Outfitter', '{hunter,pro}', '2027-01-01' FROM ${given}`,
        `INSERT INTO providers (id, user_id, business_name, categories, base_lat, base_lng, service_radius_miles,
            time_zone, plan, subscription_status, plan_lists_until, payout_account, created_at)
         SELECT id, id, 'Outfit ' || left(id::text, 8), categories, lat, lng, "serviceRadiusMiles", 'America/Denver',
            'bronze', 'active', "listedUntil", 'sample', '2027-01-01' FROM ${given}`,
        `INSERT INTO services (provider_id, title, category, price_unit, price_cents, duration_hours, bookable_until)
         SELECT id, 'Guided day', categories[1], 'day', 45000, 8, 'start' FROM ${given}`,
    ];
    await db.transaction(async (tx) => {
        for (const statement of statements) await tx.rows(statement, [JSON.stringify(rows)]);
    });
    return rows.map(({ id }) => id);
}
