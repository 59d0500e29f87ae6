import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MEEKER } from '../server/testing/arrange.js';
import { field, press } from './harness/controls.js';
import { expectAccessible, screenshot, seeText, shown, startProduct } from './harness/index.js';

const product = startProduct({ empty: true });

async function review(page, text, name) {
    await seeText(page, text);
    await expectAccessible(page);
    await screenshot(page, name);
}

async function chooseMeeker(page) {
    await field(page, 'Base location').fill('meeker co');
    await shown(page.getByText('Meeker, CO', { exact: true })).click();
    await seeText(page, 'Mountain Time');
}

const newcomer = () => product.arrange.hunter({ roles: ['hunter', 'pro'] });

test('Acceptance 1: New pro onboarding', async (t) => {
    const page = await product.open(t);
    await field(page, 'E-mail address').fill('new.outfitter@example.com');
    await press(page, 'Send code');
    await field(page, 'Six-digit code').fill('000000');
    await press(page, 'Sign in');
    await field(page, 'Your name').fill('Sample Outfitter');
    await shown(page.getByRole('button', { name: /professional/i })).click();

    await press(page, 'Next');
    await seeText(page, 'Enter the name of your business.');
    await field(page, 'Business name').fill('Flat Tops Outfitters');
    await press(page, 'Local guide', 'checkbox');
    await review(page, 'Your business', 'onboarding-1-business');
    await press(page, 'Next');

    await chooseMeeker(page);
    await review(page, 'Where you work', 'onboarding-2-area');
    await press(page, 'Next');
    await field(page, 'About your business').fill('Elk and mule deer on horseback.');
    await review(page, 'Show your work', 'onboarding-3-story');
    await press(page, 'Next');

    await review(page, 'Choose Bronze', 'onboarding-4-plan');
    await press(page, 'Choose Bronze');
    await shown(page.getByRole('button', { name: /^Pay \$14\.99/ })).click();
    await seeText(page, 'Your Bronze plan is active');
    await review(page, 'stays hidden until you set up payouts and add a service', 'onboarding-5-payout');

    const pro = await product.signIn('new.outfitter@example.com');
    const hunter = await product.signIn('searcher@example.com');
    const found = async () =>
        (await hunter.get('/providers?lat=40.04&lng=-107.91')).items.map((card) => card.businessName);
    assert.equal((await pro.get('/billing/status')).subscriptionStatus, 'active');
    assert.deepEqual(await found(), []);

    await press(page, 'Later');
    await seeText(page, 'Your profile is hidden');
    await seeText(page, 'Payouts are not set up.');
    await review(page, 'You have no service on offer.', 'business-hidden');
    await press(page, 'Payout account: To do');
    await press(page, 'Set up payouts');
    await seeText(page, 'stays hidden until you add a service');
    assert.deepEqual(await found(), []);

    await field(page, 'Title').fill('Guided elk day');
    await press(page, 'Flat price', 'radio');
    await field(page, 'Price').fill('$400');
    await press(page, '10 hours', 'radio');
    await review(page, '$375.00', 'onboarding-6-service');
    await press(page, 'Save service');
    await review(page, 'Flat Tops Outfitters is listed', 'onboarding-7-listed');
    assert.deepEqual(await found(), ['Flat Tops Outfitters']);
    const { baseLabel, timeZone, bio } = await pro.get('/pro/profile');
    assert.deepEqual([baseLabel, timeZone, bio], ['Meeker, CO', 'America/Denver', 'Elk and mule deer on horseback.']);

    await press(page, 'Go to Business');
    await seeText(page, 'Your profile is listed');
});

test('the wizard resumes where it stopped, with what was typed', async (t) => {
    const pro = await newcomer();
    const page = await product.open(t, { as: pro, path: '/app/pro/onboarding' });
    await field(page, 'Business name').fill('Rio Blanco Meats');
    await press(page, 'Butcher', 'checkbox');
    await page.reload();
    assert.equal(await field(page, 'Business name').inputValue(), 'Rio Blanco Meats');
    await press(page, 'Next');

    await press(page, 'Next');
    await seeText(page, 'Choose your base');
    await chooseMeeker(page);
    await page.reload();
    await seeText(page, 'Mountain Time');
    await press(page, 'Next');

    await field(page, 'About your business').fill('Half a sentence');
    await page.reload();
    assert.equal(await field(page, 'About your business').inputValue(), 'Half a sentence');
    await press(page, 'Previous');
    await press(page, 'Previous');
    assert.equal(await field(page, 'Business name').inputValue(), 'Rio Blanco Meats');
    assert.deepEqual((await pro.get('/pro/profile')).categories, ['butcher']);

    await pro.post('/billing/subscribe', { plan: 'silver' });
    await seeText(await product.open(t, { as: pro, path: '/app/pro/onboarding' }), 'Your Silver plan is active');
});

test('Gold asks for the website before charging, and needs no payout account', async (t) => {
    const pro = await newcomer();
    await pro.put('/pro/profile', {
        businessName: 'Big Outfit',
        categories: ['guide'],
        serviceRadiusMiles: 0,
        ...MEEKER,
    });
    const page = await product.open(t, { as: pro, path: '/app/pro/onboarding' });
    const before = (await product.controls.movements()).length;

    await press(page, 'Choose Gold');
    await press(page, 'Continue');
    await seeText(page, 'Enter your website’s address.');
    await field(page, 'Website').fill('http://bigoutfit.example.com');
    await review(page, 'Use an https:// address', 'onboarding-gold-website');
    await field(page, 'Website').fill('BigOutfit.example.com');
    await press(page, 'Continue');
    const pay = shown(page.getByRole('button', { name: /^Pay \$74\.99/ }));
    await pay.waitFor();
    assert.deepEqual((await product.controls.movements()).slice(before), []);

    await pay.click();
    await seeText(page, 'Your first service');
    assert.deepEqual((await product.controls.movements()).slice(before), [{ kind: 'charge', amountCents: 74_99 }]);
    const { websiteUrl, missing } = await pro.get('/pro/profile');
    assert.deepEqual([websiteUrl, missing], ['https://bigoutfit.example.com', ['service']]);
});
