import assert from 'node:assert/strict';
import { test } from 'node:test';

import { after, DAY, HOUR } from '@packstring/rules/durations';

import { book } from '../server/testing/arrange.js';
import { expectAccessible, screenshot, seeText, shown, startProduct } from './harness/index.js';

const product = startProduct({ empty: true });

const inDays = (days) =>
    after(new Date(), days * DAY)
        .toISOString()
        .slice(0, 10);

const savedCache = (page) => page.evaluate(() => localStorage.getItem('packstring.cache'));

/** Waits until the saved cache has each of these texts. */
const untilSaved = (page, ...texts) =>
    page.waitForFunction(
        (wanted) => wanted.every((text) => localStorage.getItem('packstring.cache')?.includes(text)),
        texts,
    );

/** Closes the app and opens it again three hours later, in airplane mode. */
async function reopenWithNoSignal(page) {
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const context = page.context();
    await page.close();
    await context.setOffline(true);
    await context.clock.setSystemTime(after(new Date(), 3 * HOUR));
    const reopened = await context.newPage();
    await reopened.goto('/');
    return reopened;
}

test('Acceptance 11: Offline mode', async (t) => {
    const pro = await product.arrange.professional({
        profile: { businessName: 'Canyon Outfitters', bio: 'Mules and wall tents.' },
    });
    const slot = await pro.addSlot({ date: inDays(20) });
    const online = await product.open(t, { as: await product.arrange.hunter(), serviceWorkers: 'allow' });
    await shown(online.getByText('Canyon Outfitters')).click();
    await untilSaved(online, 'Mules and wall tents.', slot.id);

    const page = await reopenWithNoSignal(online);
    await seeText(page, 'Showing what was saved 3 hours ago.');
    await expectAccessible(page);
    await screenshot(page, 'offline-explore');
    await shown(page.getByText('Canyon Outfitters')).click();
    await seeText(page, 'Mules and wall tents.');
    await seeText(page, 'Booking needs a connection');
    assert.ok(await page.getByRole('button', { name: 'Book', exact: true }).isDisabled());
    await screenshot(page, 'offline-profile');

    await page.context().setOffline(false);
    await shown(page.getByText('Booking needs a connection')).waitFor({ state: 'hidden' });
    await shown(page.getByText('You’re offline')).waitFor({ state: 'hidden' });
});

test('a cold start with no signal shows a booking that was never opened, until signing out', async (t) => {
    const pro = await product.arrange.professional({
        service: { title: 'Pack trip', meetingInstructions: 'Meet at the corrals.' },
    });
    const hunter = await product.arrange.hunter();
    await book(hunter, await pro.addSlot({ date: inDays(20) }));
    const online = await product.open(t, { as: hunter, serviceWorkers: 'allow' });
    await untilSaved(online, 'Meet at the corrals.');

    const page = await reopenWithNoSignal(online);
    await page.getByRole('tab', { name: 'Bookings' }).click();
    await shown(page.getByText('Pack trip')).click();
    await seeText(page, 'Meet at the corrals.');
    await screenshot(page, 'offline-booking');

    await page.goto('/app/account');
    await page.getByRole('button', { name: 'Sign out' }).click();
    await seeText(page, 'You can’t sign in again');
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await seeText(page, 'Sign in or join');
    assert.doesNotMatch((await savedCache(page)) ?? '', /corrals/);
});

test('a connection on which the server does not answer counts as offline, until it does', async (t) => {
    const page = await product.open(t, { as: await product.arrange.hunter(), path: '/app/account' });
    await page.route(/\/(health|me)$/, (route) => route.abort());
    await page.reload();
    await seeText(page, 'You’re offline');
    await page.unrouteAll();
    await shown(page.getByText('You’re offline')).waitFor({ state: 'hidden' });
});
