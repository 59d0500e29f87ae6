import { countVisit } from './insights.js';
import { listedProvider } from './lookup.js';
import { publicProfileView } from './views.js';

export async function readPublicProfile(ctx, user, { id: providerId, ahead }) {
    const provider = await listedProvider(ctx, providerId, user);
    const services = await ctx.db.rows('SELECT * FROM services WHERE provider_id = $1 AND active ORDER BY seq', [
        providerId,
    ]);
    if (!ahead) await countVisit(ctx, provider, user, 'view');
    return publicProfileView(provider, services, ctx.clock.now());
}
