import { randomUUID } from 'node:crypto';

import { changeBooking, holdSlots, markOpened, payForBooking } from '../features/bookings/index.js';
import { openConversation, sendMessage } from '../features/messaging/index.js';
import { leaveReview } from '../features/reviews/index.js';
import { addBlocks, BUSINESSES, drawPicturesOf, openBusiness, openSeason } from './business.js';
import { addSampleUser } from './people.js';
import { createTimeline } from './timeline.js';

const HUNTER = { email: 'hunter@example.com', label: 'Hunter' };

// They own the first three businesses.
const PROFESSIONALS = [
    { email: 'bronze@example.com', label: 'Outfitter on Bronze' },
    { email: 'silver@example.com', label: 'Butcher on Silver' },
    { email: 'gold@example.com', label: 'Lodge on Gold' },
];

const REVIEWS = [
    [5, 'On time, well prepared and honest about the odds. I will book again.'],
    [5, 'Everything was as described, and messages were answered within the hour.'],
    [4, 'Good work at a fair price. The meeting point was a little hard to find.'],
    [5, 'Made an out-of-state trip easy.'],
    [4, 'They know the country and work hard.'],
];

/** How many days ago each past booking of a business was paid. */
const salesOf = (position) =>
    position < 2
        ? [190, 160, 135, 120, 105, 92, 75, 60, 41, 20].map((day) => day + position)
        : [25, 17].slice(position % 2);

async function book(ctx, hunter, slots, { quantity = 1, notes } = {}) {
    const order = { serviceId: slots[0].serviceId, slotIds: slots.map(({ id }) => id), quantity, notes };
    const { id } = await holdSlots(ctx, hunter, order);
    return (await payForBooking(ctx, hunter, id)).booking;
}

function planPastSale({ ctx, on }, cast, position, daysAgo, turn) {
    let hunter, booking;
    on(daysAgo, async () => {
        const business = cast.businesses[position];
        const offer = business.offers[turn % business.offers.length];
        hunter = position < 2 && turn === 9 ? cast.hunter : cast.others[(position + turn) % cast.others.length];
        const slots = await addBlocks(ctx, business, offer, { inDays: 5 });
        booking = await book(ctx, hunter, slots, { quantity: 1 + (turn % 2) });
        if (turn === 4) await changeBooking(ctx, hunter, booking.id, { action: 'cancel' });
    });
    // One is cancelled, and the sample hunter's are left for them to review.
    if (turn === 4 || turn === 9) return;
    const [rating, text] = REVIEWS[(position + turn) % REVIEWS.length];
    on(daysAgo - 14, () =>
        leaveReview(ctx, hunter, { bookingId: booking.id, rating, text: `${text} (Sample review)` }),
    );
}

async function bookTheComingWeeks(ctx, { hunter, others, businesses: [outfitter, butcher] }) {
    const [camp, dayHunt] = outfitter.offers;
    const seen = await book(ctx, others[0], [camp.slots[0]], {
        quantity: 2,
        notes: 'Father and daughter, both rifle.',
    });
    await markOpened(ctx, outfitter.owner, seen.id);
    await book(ctx, others[1], [camp.slots[1]], { quantity: 4 });
    const betweenCamps = dayHunt.slots.filter(({ start }) => start > camp.slots[0].end).slice(1, 3);
    await book(ctx, hunter, betweenCamps, { quantity: 2, notes: 'First elk hunt for both of us.' });
    await book(ctx, others[2], [butcher.offers[0].slots[3]], { quantity: 3 });
}

async function chat(ctx, { hunter, businesses: [{ owner, provider }] }) {
    const { id: conversationId } = await openConversation(ctx, hunter, { providerId: provider.id });
    for (const [sender, body] of [
        [hunter, 'How much walking should we expect on the day hunts?'],
        [owner, 'Five to seven miles, mostly above 8,000 feet. Break your boots in first.'],
    ]) {
        await sendMessage(ctx, sender, { conversationId, clientId: randomUUID(), body });
    }
}

/** Gives the accounts worth signing in to. */
export async function buildMarketplace(realContext) {
    const timeline = createTimeline(realContext);
    const { ctx, on } = timeline;
    const cast = { others: [], businesses: [] };

    on(200, async () => {
        const addHunter = (email, displayName) => addSampleUser(ctx, { email, displayName, roles: ['hunter'] });
        cast.hunter = await addHunter(HUNTER.email, 'Sample Hunter');
        for (const weapon of ['Bow', 'Rifle', 'Youth', 'Muzzleloader']) {
            cast.others.push(await addHunter(`${weapon.toLowerCase()}-hunter@example.com`, `Sample ${weapon} Hunter`));
        }
    });

    for (const [position, business] of BUSINESSES.entries()) {
        const options = { email: PROFESSIONALS[position]?.email, pictures: drawPicturesOf(business) };
        on(position < PROFESSIONALS.length ? 200 : 26, async () => {
            cast.businesses[position] = await openBusiness(ctx, business, options);
        });
        if (business.showcase) continue;
        salesOf(position).forEach((daysAgo, turn) => planPastSale(timeline, cast, position, daysAgo, turn));
        on(0, () => openSeason(ctx, cast.businesses[position]));
    }
    on(0, () => bookTheComingWeeks(ctx, cast));
    on(0, () => chat(ctx, cast));

    await timeline.play();
    return [HUNTER, ...PROFESSIONALS];
}
