import { test } from 'node:test';

import { paidScene } from '../server/testing/bookingScene.js';
import { expectAccessible, screenshot, seeText, shown, startProduct } from './harness/index.js';

const product = startProduct({ empty: true });

test('a notice is marked read, and opens its booking', async (t) => {
    await product.controls.setClock('2027-09-01T16:00:00Z');
    const { hunter, path } = await paidScene(product.arrange);
    const page = await product.open(t, { as: hunter, path: '/app/notices' });
    await seeText(page, 'Booking confirmed');
    await expectAccessible(page);
    await screenshot(page, 'notices');

    const markAll = page.getByRole('button', { name: 'Mark all as read' });
    await markAll.click();
    await markAll.waitFor({ state: 'detached' });
    await shown(page.getByRole('button', { name: /Booking confirmed/ })).click();
    await page.waitForURL(`**/app${path}`);
});
