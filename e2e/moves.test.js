import assert from 'node:assert/strict';
import { test } from 'node:test';

import { book } from '../server/testing/arrange.js';
import { expectAccessible, screenshot, seeText, startProduct } from './harness/index.js';
import { button, calendarDay } from './steps/booking.js';
import { bookingScene } from './steps/bookingScene.js';

const product = startProduct({ empty: true });

test('a hunter proposes new dates, and the provider accepts them', async (t) => {
    const { pro, hunter, slot, open, booked } = await bookingScene(product, t);
    await pro.addSlot({ date: '2027-10-16' });
    const { id, reference } = await book(hunter, slot);

    const page = await open(`/app/bookings/${id}`);
    await button(page, 'Move').click();
    await calendarDay(page, '2027-10-16').click();
    await seeText(page, 'The price stays the same');
    await screenshot(page, 'move-form');
    await expectAccessible(page);
    await button(page, 'Propose new dates').click();
    await seeText(page, 'You proposed new dates');

    const proPage = await product.open(t, { as: pro, path: `/app/bookings/${id}` });
    await button(proPage, 'Accept new dates').scrollIntoViewIfNeeded();
    await screenshot(proPage, 'move-proposal');
    await button(proPage, 'Accept new dates').click();
    await seeText(page, 'Moved to other dates');
    assert.deepEqual(await booked(), [0, 1]);

    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Add to calendar').click()]);
    assert.equal(download.suggestedFilename(), `${reference}.ics`);

    const calendar = await product.open(t, { as: pro, path: '/app/pro/calendar' });
    await button(calendar, 'Create address').click();
    await button(calendar, 'Revoke address').scrollIntoViewIfNeeded();
    await screenshot(calendar, 'calendar-feed');
});
