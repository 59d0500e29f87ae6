import { isListed, reasonsHidden } from '@packstring/rules/listing';

const pick = (row, fields) => Object.fromEntries(fields.map((field) => [field, row[field]]));

const SERVICE = [
    'id',
    'providerId',
    'title',
    'category',
    'priceUnit',
    'priceCents',
    'durationHours',
    'included',
    'notIncluded',
    'maxPartySize',
    'bookableUntil',
    'active',
];

const PROFILE = [
    'id',
    'userId',
    'businessName',
    'categories',
    'bio',
    'photos',
    'baseLabel',
    'serviceRadiusMiles',
    'timeZone',
    'websiteUrl',
    'licenceNumber',
    'plan',
    'ratingAvg',
    'ratingCount',
    'isSample',
    'createdAt',
];

const EMPTY_SHOWCASE = {
    coverUrl: null,
    logoUrl: null,
    tagline: '',
    accentColor: null,
    highlights: [],
    featuredServiceId: null,
};

export const ownServiceView = (service) => pick(service, [...SERVICE, 'meetingInstructions', 'resource']);

export const ownProfileView = (provider, now) => ({
    ...pick(provider, [...PROFILE, 'baseLat', 'baseLng', 'subscriptionStatus', 'payoutReady', 'visible']),
    showcase: { ...EMPTY_SHOWCASE, ...provider.showcase },
    listed: isListed(provider, now),
    missing: reasonsHidden(provider, now),
});

function publicShowcase({ showcase }, services) {
    const featured = services.find(({ id }) => id === showcase.featuredServiceId);
    return { ...EMPTY_SHOWCASE, ...showcase, featuredServiceId: featured?.id ?? null };
}

/** What hunters see. `provider` comes from `listedProvider`, and `services` are its active ones. */
export const publicProfileView = (provider, services, now) => ({
    ...pick(provider, [...PROFILE, 'inAppBooking']),
    baseLat: provider.publicLat,
    baseLng: provider.publicLng,
    listed: isListed(provider, now),
    showcase: provider.plan === 'gold' ? publicShowcase(provider, services) : null,
    services: services.map((service) => pick(service, SERVICE)),
});
