import assert from 'node:assert/strict';
import { test } from 'node:test';

import { paidScene } from '../server/testing/bookingScene.js';
import { press } from './harness/controls.js';
import { expectAccessible, screenshot, seeText, startProduct } from './harness/index.js';

const product = startProduct({ empty: true });

test('a professional sees what deletion will do, deletes the account, and the hunter is refunded', async (t) => {
    await product.api.post('/standin/clock', { now: '2027-09-01T12:00:00.000Z' });
    const { pro, hunter, path } = await paidScene(product.arrange);
    const page = await product.open(t, { as: pro, path: '/app/account' });
    await press(page, 'Delete account');
    await seeText(page, '$400.00 refunded');
    await expectAccessible(page);
    await screenshot(page, 'delete-account');

    await press(page, 'Delete my account');
    await press(page, 'Delete for good');
    await seeText(page, 'Your account is deleted.');
    await seeText(page, 'Sign in or join');
    assert.equal((await hunter.get(path)).status, 'refunded');
});
