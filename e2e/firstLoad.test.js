import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startProduct } from './harness/index.js';

const BUDGET_BYTES = 700_000;

const product = startProduct({ empty: true });

test('signing in and reaching Explore takes at most 700 kB of JavaScript, even with only gzip', async (t) => {
    const { user } = await product.arrange.hunter();
    const page = await product.open(t);
    await page.getByLabel('E-mail address').fill(user.email);
    await page.getByRole('button', { name: 'Send code' }).click();
    await page.getByLabel('Six-digit code').fill('000000');
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();

    // Read in the page the moment that Explore shows, before anything is fetched ahead.
    const scripts = await page.waitForFunction(
        () =>
            document.querySelector('h1')?.textContent === 'Explore' &&
            performance
                .getEntriesByType('resource')
                .map(({ name }) => name)
                .filter((name) => name.endsWith('.js')),
    );
    let bytes = 0;
    for (const url of await scripts.jsonValue()) {
        const { headers } = await fetch(url, { method: 'HEAD', headers: { 'accept-encoding': 'gzip' } });
        assert.equal(headers.get('content-encoding'), 'gzip');
        bytes += Number(headers.get('content-length'));
    }
    t.diagnostic(`${bytes} bytes`);
    assert.ok(bytes > 0 && bytes <= BUDGET_BYTES, `${bytes} bytes`);
});
