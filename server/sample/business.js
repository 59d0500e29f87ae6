import { createRequire } from 'node:module';

import { addDays, toLocalDate } from '@packstring/rules/localTime';
import { service as serviceInput } from '@packstring/rules/schemas/services';

import { addSlots } from '../features/calendar/index.js';
import { subscribe } from '../features/memberships/index.js';
import { storePhoto } from '../features/photos/index.js';
import { changeShowcase, createService, saveProfile, setUpPayout } from '../features/providers/index.js';
import { addSampleUser } from './people.js';
import { logoOf, sceneOf } from './pictures/index.js';
import { TOWNS } from './towns.js';

const readJson = createRequire(import.meta.url);
const OFFERS = readJson('./offers.json');
export const BUSINESSES = readJson('./businesses.json');

const SEASON_DAYS = 100;

const slugOf = (name) => name.toLowerCase().replace(/[^a-z]+/g, '-');

/** Drawing happens off the main thread, so it is started early and awaited by `openBusiness`. */
export function drawPicturesOf({ name, town, figures, showcase }) {
    const { terrain } = TOWNS[town];
    return Promise.all([
        showcase && logoOf({ figure: figures[0], color: showcase.accentColor }),
        ...figures.map((figure) => sceneOf({ seed: `${name} ${figure}`, terrain, figure })),
    ]);
}

/** Signs an entry of BUSINESSES up as its owner would. Gives the owner, the profile and the offers with their services. */
export async function openBusiness(ctx, business, { email, pictures }) {
    const { name, plan, game, showcase } = business;
    const owner = await addSampleUser(ctx, {
        email: email ?? `${slugOf(name)}@example.com`,
        displayName: 'Sample Owner',
        roles: ['hunter', 'pro'],
    });
    const [logo, ...scenes] = await pictures;
    const photos = [];
    for (const scene of scenes) photos.push((await storePhoto(ctx, owner, scene)).url);

    const offers = business.offers.map((offer) => ({ ...OFFERS[offer] }));
    const { terrain, ...base } = TOWNS[business.town];
    const provider = await saveProfile(ctx, owner, {
        ...base,
        businessName: name,
        categories: [...new Set(offers.map(({ service }) => service.category))],
        serviceRadiusMiles: business.radius,
        bio: `${business.bio}\n\nThis is a sample listing. The business is invented.`,
        photos,
        websiteUrl: showcase && `https://${slugOf(name)}.example.com/`,
    });
    await subscribe(ctx, owner, { plan });
    if (!showcase) await setUpPayout(ctx, owner);

    for (const offer of offers) {
        const title = offer.service.title.replace('{game}', game);
        const priceCents = Math.round((offer.service.priceCents * (business.priceLevel ?? 1)) / 500) * 500;
        offer.service = await createService(ctx, owner, serviceInput.parse({ ...offer.service, title, priceCents }));
    }
    if (showcase) {
        const logoUrl = (await storePhoto(ctx, owner, logo)).url;
        const featuredServiceId = offers[0].service.id;
        await changeShowcase(ctx, owner, { ...showcase, coverUrl: photos[0], logoUrl, featuredServiceId });
    }
    return { owner, provider, offers };
}

/** Adds an offer's block `inDays` from now, repeated or not, and gives the slots. */
export async function addBlocks(ctx, { owner, provider }, { service, blocks }, { inDays, repeat, rateCents }) {
    const date = addDays(toLocalDate(ctx.clock.now(), provider.timeZone), inDays);
    const { items } = await addSlots(ctx, owner, {
        serviceId: service.id,
        startLocal: `${date}T${blocks.start}`,
        endLocal: `${addDays(date, blocks.nights ?? 0)}T${blocks.end}`,
        capacity: blocks.capacity,
        rateCents,
        repeat: repeat && { ...repeat, until: addDays(date, SEASON_DAYS) },
    });
    return items;
}

/** Fills the calendar from tomorrow on, or from next week for trips, and keeps each offer's `slots`. */
export async function openSeason(ctx, business) {
    for (const offer of business.offers) {
        const { weekdays, everyDays, weekendRateCents, nights } = offer.blocks;
        const inDays = nights > 1 ? 9 : 1;
        offer.slots = await addBlocks(ctx, business, offer, { inDays, repeat: { weekdays, everyDays } });
        if (weekendRateCents) {
            await addBlocks(ctx, business, offer, { inDays, repeat: { weekdays: [6] }, rateCents: weekendRateCents });
        }
    }
}
