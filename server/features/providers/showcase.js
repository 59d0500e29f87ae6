import { forbidden, invalid } from '@packstring/rules/refusal';

import { assertOwnPhotos } from '../photos/index.js';
import { lockOwnProvider } from './lookup.js';
import { writeProfile } from './profile.js';

export function assertOnGold(provider) {
    if (provider.plan !== 'gold') throw forbidden('gold_only', 'This comes with the Gold plan.');
}

async function assertOwnService(tx, provider, serviceId) {
    const service = await tx.row('SELECT id FROM services WHERE id = $1 AND provider_id = $2', [
        serviceId,
        provider.id,
    ]);
    if (!service) throw invalid('featuredServiceId', 'Choose one of your own services.');
}

export const changeShowcase = (ctx, user, { websiteUrl, ...changes }) =>
    ctx.db.transaction(async (tx) => {
        const provider = await lockOwnProvider(tx, user);
        assertOnGold(provider);
        for (const field of ['coverUrl', 'logoUrl']) {
            if (changes[field]) await assertOwnPhotos(tx, user.id, [changes[field]], field);
        }
        if (changes.featuredServiceId) await assertOwnService(tx, provider, changes.featuredServiceId);
        return writeProfile(ctx, tx, provider, {
            showcase: { ...provider.showcase, ...changes },
            ...(websiteUrl !== undefined && { websiteUrl }),
        });
    });
