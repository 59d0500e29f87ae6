import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { assertRefused, book, nextChange, startTestServer, TEST_START } from '../../testing/index.js';

const server = await startTestServer();

beforeEach(() => server.setClock(TEST_START));

/** One provider's bookings for tomorrow, each with a hunter of its own. */
async function bookedScene(count) {
    const pro = await server.professional();
    const slot = await pro.addSlot({ date: '2027-09-02', capacity: count });
    const bookings = [];
    while (bookings.length < count) {
        const hunter = await server.hunter({ displayName: 'Dana de los Ángeles' });
        const { id } = await book(hunter, slot);
        bookings.push({ id, hunter, reviewPath: `/bookings/${id}/review` });
    }
    return {
        pro,
        bookings,
        listPath: `/providers/${pro.provider.id}/reviews`,
        async complete() {
            await server.setClock('2027-09-03T00:00:00Z');
            for (const { id } of bookings) await pro.post(`/bookings/${id}/complete`);
        },
        async rating() {
            const { ratingAvg, ratingCount } = await pro.get(`/providers/${pro.provider.id}`);
            return [ratingAvg, ratingCount];
        },
    };
}

test('only the hunter reviews, only after completion, and only once', async () => {
    const { pro, bookings, listPath, complete, rating } = await bookedScene(2);
    const [{ id, hunter, reviewPath }, { hunter: stranger }] = bookings;
    await assertRefused(hunter.try.post(reviewPath, { rating: 5 }), 409, 'not_completed');
    await complete();
    await assertRefused(hunter.try.get(reviewPath), 404, 'not_found');
    for (const other of [pro, stranger])
        await assertRefused(other.try.post(reviewPath, { rating: 5 }), 404, 'not_found');
    for (const bad of [{}, { rating: 0 }, { rating: 6 }, { rating: 4.5 }, { rating: 4, text: 'x'.repeat(2001) }]) {
        await assertRefused(hunter.try.post(reviewPath, bad), 400, 'invalid_input');
    }

    const told = nextChange(await pro.connect(), 'profile');
    const review = await hunter.post(reviewPath, { rating: 4, text: ' Knows the country. ' });
    await told;
    assert.deepEqual([review.bookingId, review.rating, review.text], [id, 4, 'Knows the country.']);
    assert.deepEqual(await hunter.post(reviewPath, { rating: 1 }), review);
    assert.deepEqual(await pro.get(reviewPath), review);
    await assertRefused(stranger.try.get(reviewPath), 404, 'not_found');
    assert.deepEqual(await rating(), [4, 1]);

    const { bookingId, hidden, ...shown } = review;
    assert.deepEqual(await stranger.all(listPath), [{ ...shown, authorName: 'Dana Á.', serviceTitle: 'Guided day' }]);
    await pro.patch('/pro/profile', { visible: false });
    await assertRefused(stranger.try.get(listPath), 404, 'not_found');
});

test('a refund after completion does not silence the hunter', async () => {
    const { pro, bookings, complete, rating } = await bookedScene(1);
    await complete();
    await pro.post(`/bookings/${bookings[0].id}/refund`);
    assert.equal((await bookings[0].hunter.post(bookings[0].reviewPath, { rating: 1 })).text, null);
    assert.deepEqual(await rating(), [1, 1]);
});

test('reviews that race, each sent twice, are all counted once and listed in pages', async () => {
    const { pro, bookings, listPath, complete, rating } = await bookedScene(24);
    await complete();
    const post = ({ hunter, reviewPath }, index) => hunter.post(reviewPath, { rating: 2 + (index % 4) });
    const posted = await Promise.all([...bookings.map(post), ...bookings.map(post)]);
    assert.deepEqual(await rating(), [3.5, 24]);
    const listed = (await pro.all(listPath)).map(({ id }) => id);
    assert.deepEqual(listed.sort(), [...new Set(posted.map(({ id }) => id))].sort());

    const lowest = posted.slice(0, 24).filter((review) => review.rating < 4);
    await Promise.all(lowest.map(({ id }) => server.db.rows('DELETE FROM reviews WHERE id = $1', [id])));
    assert.deepEqual(await rating(), [4.5, 12]);
});

test('the rating follows hiding, editing and deleting in the console', async () => {
    const { pro, bookings, listPath, complete, rating } = await bookedScene(2);
    await complete();
    const [{ hunter, reviewPath }, second] = bookings;
    const harsh = await hunter.post(reviewPath, { rating: 1 });
    const kind = await second.hunter.post(second.reviewPath, { rating: 4 });
    assert.deepEqual(
        (await pro.all(listPath)).map(({ id }) => id),
        [kind.id, harsh.id],
    );

    await server.db.rows('UPDATE reviews SET hidden_at = $2 WHERE id = $1', [harsh.id, TEST_START]);
    assert.deepEqual([await rating(), (await pro.all(listPath)).length], [[4, 1], 1]);
    assert.equal((await hunter.post(reviewPath, { rating: 1 })).hidden, true);
    await assertRefused(pro.try.get(reviewPath), 404, 'not_found');

    await server.db.rows('UPDATE reviews SET hidden_at = NULL, rating = 3 WHERE id = $1', [harsh.id]);
    assert.deepEqual(await rating(), [3.5, 2]);
    await server.db.rows('DELETE FROM reviews WHERE provider_id = $1', [pro.provider.id]);
    assert.deepEqual(await rating(), [0, 0]);
});
