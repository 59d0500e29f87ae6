import { invalid, signedOut } from '@packstring/rules/refusal';

import { rooms } from '../../http/live.js';
import { assertOwnPhotos, setProfilePhotos } from '../photos/index.js';
import { labelNear } from '../places/index.js';
import { lockOwnProvider } from './lookup.js';
import { timeZoneAt } from './timeZone.js';
import { ownProfileView } from './views.js';

const photosOf = ({ photos, showcase }) => [...photos, showcase.coverUrl, showcase.logoUrl].filter(Boolean);

/** Hunters see the label, so it comes from the rounded base, as all else that they see does. */
function labelOf(before, { baseLat, baseLng, baseLabel }) {
    const hasMoved = baseLat !== before.baseLat || baseLng !== before.baseLng;
    if (baseLabel && (!hasMoved || baseLabel !== before.baseLabel)) return baseLabel;
    return labelNear({ lat: Number(baseLat.toFixed(2)), lng: Number(baseLng.toFixed(2)) });
}

/** Writes `changes` over a locked row, and gives the owner's view of the result. */
export async function writeProfile(ctx, tx, provider, changes) {
    const next = { ...provider, ...changes };
    if (next.plan === 'gold' && !next.websiteUrl) {
        throw invalid('websiteUrl', 'Gold needs a website address, because hunters book there.');
    }
    await assertOwnPhotos(tx, provider.userId, changes.photos ?? [], 'photos');
    if (changes.photos || changes.showcase) await setProfilePhotos(tx, next.userId, photosOf(next), ctx.clock.now());

    const saved = await tx.row(
        `UPDATE providers SET business_name = $2, categories = $3, base_lat = $4, base_lng = $5, base_label = $6,
            service_radius_miles = $7, time_zone = $8, bio = $9, photos = $10, website_url = $11,
            licence_number = $12, visible = $13, showcase = $14
         WHERE id = $1 RETURNING *`,
        [
            next.id,
            next.businessName,
            next.categories,
            next.baseLat,
            next.baseLng,
            await labelOf(provider, next),
            next.serviceRadiusMiles,
            next.timeZone,
            next.bio,
            next.photos,
            next.websiteUrl,
            next.licenceNumber,
            next.visible,
            next.showcase,
        ],
    );
    tx.afterCommit(() => {
        ctx.live.changed('profile', { userId: saved.userId, providerId: saved.id });
        if (saved.timeZone !== provider.timeZone) ctx.live.changed('calendar', { providerId: saved.id });
    });
    return ownProfileView(saved, ctx.clock.now());
}

async function createIfAbsent(ctx, tx, user, input) {
    // The lock makes a deletion of the account wait, so that no business outlives its owner.
    const owner = await tx.row(
        `SELECT is_sample, EXISTS (SELECT FROM providers WHERE user_id = $1) AS has_profile
         FROM users WHERE id = $1 AND deleted_at IS NULL FOR SHARE`,
        [user.id],
    );
    if (!owner) throw signedOut();
    if (owner.hasProfile) return;

    const { businessName, categories, baseLat, baseLng, serviceRadiusMiles } = input;
    const timeZone = input.timeZone ?? (await timeZoneAt(baseLat, baseLng));
    const created = await tx.row(
        `INSERT INTO providers
            (user_id, business_name, categories, base_lat, base_lng, service_radius_miles, time_zone, is_sample, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) ON CONFLICT (user_id) DO NOTHING RETURNING id`,
        [
            user.id,
            businessName,
            categories,
            baseLat,
            baseLng,
            serviceRadiusMiles,
            timeZone,
            owner.isSample,
            ctx.clock.now(),
        ],
    );
    if (created) tx.afterCommit(() => ctx.live.io?.in(rooms.user(user.id)).socketsJoin(rooms.provider(created.id)));
}

/** Makes the profile, or replaces the given fields of the one that exists. */
export const saveProfile = (ctx, user, input) =>
    ctx.db.transaction(async (tx) => {
        await createIfAbsent(ctx, tx, user, input);
        return writeProfile(ctx, tx, await lockOwnProvider(tx, user), input);
    });

export const changeProfile = (ctx, user, changes) =>
    ctx.db.transaction(async (tx) => writeProfile(ctx, tx, await lockOwnProvider(tx, user), changes));
