import assert from 'node:assert/strict';
import { once } from 'node:events';
import { beforeEach, test } from 'node:test';

import { after, DAY, MINUTE } from '@packstring/rules/durations';

import { assertRefused, createClient, startTestServer, TEST_START } from '../../testing/index.js';
import { startMailbox } from '../../testing/mailbox.js';

const mailbox = await startMailbox();
const server = await startTestServer({ SMTP_URL: mailbox.url });
const { anyone } = server;

beforeEach(() => server.setClock(TEST_START));

async function askForCode(email) {
    await anyone.post('/auth/code', { email });
    return mailbox.latestCode(email.trim().toLowerCase());
}
const verify = (email, code) => anyone.try.post('/auth/verify', { email, code });
const otherThan = (code) => (code === '111111' ? '222222' : '111111');

test('a mailed code signs in once, whatever the case and spaces', async () => {
    const code = await askForCode(' Ada@Example.COM ');
    const { body } = await verify('ADA@example.com', `${code.slice(0, 3)} ${code.slice(3)}`);
    assert.deepEqual([body.user.email, body.user.roles], ['ada@example.com', []]);
    assert.deepEqual(await createClient(server.url, body.token).get('/me'), body.user);
    await assertRefused(verify('ada@example.com', code), 400, 'wrong_code');
});

test('neither the code nor the address is stored as it is', async () => {
    const code = await askForCode('hashed@example.com');
    const stored = JSON.stringify(await server.db.rows('SELECT address_hash, code_hash FROM sign_in_codes'));
    assert.ok(!stored.includes(code) && !stored.includes('hashed@'));
});

test('a code lasts ten minutes', async () => {
    const code = await askForCode('slow@example.com');
    await server.setClock(after(TEST_START, 10 * MINUTE));
    await assertRefused(verify('slow@example.com', code), 400, 'wrong_code');
});

test('five wrong tries lock the address for 15 minutes, even in a burst and across new codes', async () => {
    const email = 'guessed@example.com';
    const wrong = otherThan(await askForCode(email));
    const burst = await Promise.all(Array.from({ length: 12 }, () => verify(email, wrong)));
    assert.equal(burst.filter(({ status }) => status === 400).length, 5);

    await server.setClock(after(TEST_START, 14 * MINUTE));
    const code = await askForCode(email);
    await assertRefused(verify(email, code), 429, 'locked');
    await server.setClock(after(TEST_START, 15 * MINUTE));
    assert.equal((await verify(email, code)).status, 200);
});

test('an address gets ten codes an hour', async () => {
    const email = 'flooded@example.com';
    for (let sent = 0; sent < 10; sent++) await askForCode(email);
    const { retryAt } = await assertRefused(anyone.try.post('/auth/code', { email }), 429, 'rate_limited');
    await server.setClock(retryAt);
    assert.match(await askForCode(email), /^\d{6}$/);
});

test('an address that is malformed or that the mail server refuses gets a message on its field', async () => {
    for (const email of ['ada', 'a@b.com\r\nBcc: c@d.com', 'a@b.com, c@d.com']) {
        const { fields } = await assertRefused(anyone.try.post('/auth/code', { email }), 400, 'invalid_input');
        assert.match(fields.email, /e-mail address/);
    }
    await assertRefused(anyone.try.post('/auth/code', { email: 'nobody@example.com' }), 400, 'undeliverable');
});

test('a token lasts 30 days, on an open socket too', async () => {
    const hunter = await server.hunter();
    const disconnected = once(await hunter.connect(), 'disconnect');
    await server.setClock(after(TEST_START, 30 * DAY - 1000));
    assert.equal((await hunter.try.get('/me')).status, 200);
    await server.setClock(after(TEST_START, 30 * DAY));
    await assertRefused(hunter.try.get('/me'), 401, 'signed_out');
    await disconnected;
});

test('signing out ends that token and its sockets, and no other', async () => {
    const phone = await server.hunter();
    const laptop = await server.signIn(phone.user.email);
    const disconnected = once(await phone.connect(), 'disconnect');
    await phone.post('/auth/sign-out');
    await disconnected;
    await assertRefused(phone.try.get('/me'), 401, 'signed_out');
    await assert.rejects(phone.connect(), /signed_out/);
    assert.equal((await laptop.get('/me')).id, phone.user.id);
});

test('a missing or altered token is refused', async () => {
    const { token } = await server.hunter();
    for (const forged of [undefined, 'nonsense', `${token.slice(0, -4)}AAAA`]) {
        await assertRefused(createClient(server.url, forged).try.get('/me'), 401, 'signed_out');
    }
});
