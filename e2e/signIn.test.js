import assert from 'node:assert/strict';
import { test } from 'node:test';

import { after, DAY } from '@packstring/rules/durations';

import { expectAccessible, screenshot, seeText, startProduct } from './harness/index.js';

const product = startProduct({ empty: true });

const button = (page, name) => page.getByRole('button', { name, exact: true });
const selectedTab = (page, name) => page.getByRole('tab', { name, selected: true });

async function askForCode(page, email) {
    await page.getByLabel('E-mail address').fill(email);
    await button(page, 'Send code').click();
}

async function enterCode(page, code) {
    await page.getByLabel('Six-digit code').fill(code);
    await Promise.all([page.waitForResponse('**/auth/verify'), button(page, 'Sign in').click()]);
}

test('a new hunter signs in, gives a name, and is still signed in after a reload', async (t) => {
    const page = await product.open(t);
    await askForCode(page, 'not an address');
    await seeText(page, 'Enter an e-mail address');
    await expectAccessible(page);

    await askForCode(page, '  New.Hunter@Example.com ');
    await seeText(page, 'We sent a code to new.hunter@example.com.');
    await enterCode(page, '111111');
    await seeText(page, 'That code is wrong or has expired.');
    await screenshot(page, 'sign-in-wrong-code');
    await enterCode(page, '000 000');

    await button(page, 'Continue as a hunter').click();
    await seeText(page, 'Enter your name.');
    await expectAccessible(page);
    await screenshot(page, 'welcome');
    await page.getByLabel('Your name').fill('Zoë Sample');
    await button(page, 'Continue as a hunter').click();
    await selectedTab(page, 'Explore').waitFor();
    assert.equal(await page.getByRole('tab', { name: 'Business' }).count(), 0);

    await page.reload();
    await selectedTab(page, 'Explore').waitFor();
    const { user } = await product.signIn('new.hunter@example.com');
    assert.deepEqual([user.displayName, user.roles], ['Zoë Sample', ['hunter']]);
});

test('a new professional lands on onboarding', async (t) => {
    const page = await product.open(t);
    await askForCode(page, 'new.pro@example.com');
    await enterCode(page, '000000');
    await page.getByLabel('Your name').fill('Sample Outfitter');
    await button(page, 'Continue as a professional').click();
    await page.waitForURL('**/app/pro/onboarding');
    assert.deepEqual((await product.signIn('new.pro@example.com')).user.roles, ['hunter', 'pro']);
});

test('five wrong codes lock the address, and the screen says for how long', async (t) => {
    const page = await product.open(t);
    await askForCode(page, 'locked@example.com');
    for (let tries = 0; tries < 5; tries++) await enterCode(page, '111111');
    await enterCode(page, '000000');
    await seeText(page, /Too many wrong codes. Try again in \d+ min/);
});

test('an unreachable server shows a banner whose retry keeps the address', async (t) => {
    const page = await product.open(t, { viewport: { width: 320, height: 568 } });
    await page.route('**/auth/code', (route) => route.abort(), { times: 1 });
    await askForCode(page, 'retry@example.com');
    await seeText(page, 'Can’t reach Packstring');
    await screenshot(page, 'sign-in-unreachable');
    await button(page, 'Try again').click();
    await seeText(page, 'We sent a code to retry@example.com.');
});

test('a link opened while signed out leads to its screen after signing in', async (t) => {
    await product.signIn('linked@example.com');
    const page = await product.open(t, { path: '/app/account' });
    await askForCode(page, 'linked@example.com');
    await enterCode(page, '000000');
    await selectedTab(page, 'Account').waitFor();
});

test('a token that ends elsewhere returns to Sign-in at once', async (t) => {
    const hunter = await product.arrange.hunter();
    const page = await product.open(t, { as: hunter });
    await selectedTab(page, 'Explore').waitFor();
    await hunter.post('/auth/sign-out');
    await seeText(page, 'Your sign-in has expired.');
});

test('an expired token returns to Sign-in', async (t) => {
    const hunter = await product.arrange.hunter();
    await product.controls.setClock(after(new Date(), 31 * DAY));
    const page = await product.open(t, { as: hunter });
    await seeText(page, 'Your sign-in has expired.');
    await screenshot(page, 'sign-in-expired');
});
