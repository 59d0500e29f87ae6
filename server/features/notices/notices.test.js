import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { holdingScene, paidScene } from '../../testing/bookingScene.js';
import { startTestServer, TEST_START } from '../../testing/index.js';
import { startMailbox } from '../../testing/mailbox.js';
import { startPushServers } from '../../testing/pushServers.js';

const mailbox = await startMailbox();
const { settings, triesFor } = await startPushServers();
const server = await startTestServer({ SMTP_URL: mailbox.url, ...settings });

beforeEach(() => server.setClock(TEST_START));

const sweep = () => server.setClock(TEST_START);
const sweepLater = () => server.setClock('2027-09-01T12:05:00Z');
const confirmations = ({ user }) =>
    mailbox.messagesTo(user.email).filter(({ subject }) => subject === 'Booking confirmed');

test('each side gets a notice that opens its own screen, and reads only its own', async () => {
    const { hunter, pro } = await paidScene(server);
    const [forHunter] = (await hunter.get('/notices')).items;
    assert.match(forHunter.body, /Nov 8, 2027 at 6:00 AM MST/);
    assert.equal(forHunter.screen, 'BookingDetail');

    await assert.rejects(pro.post('/notices/read', { id: forHunter.id }));
    await hunter.post('/notices/read', { id: forHunter.id });
    assert.equal((await hunter.get('/notices')).items[0].readAt, TEST_START);
    const [{ screen, readAt }] = (await pro.get('/notices')).items;
    assert.deepEqual({ screen, readAt }, { screen: 'ProBookingDetail', readAt: null });
});

test('a money notice is mailed once, after a failure too, and never to a sample user', async () => {
    const { hunter, pro } = await paidScene(server);
    const setEmail = (email) => server.db.rows('UPDATE users SET email = $2 WHERE id = $1', [hunter.user.id, email]);
    await server.db.rows('UPDATE users SET is_sample = true WHERE id = $1', [pro.user.id]);
    await setEmail('nobody@example.com');
    await sweep();
    await setEmail(hunter.user.email);
    assert.equal(confirmations(hunter).length, 0);

    await sweepLater();
    await server.setClock('2027-09-01T14:00:00Z');
    assert.deepEqual([confirmations(hunter).length, confirmations(pro).length], [1, 0]);
});

for (const platform of ['ios', 'android']) {
    test(`${platform}: a refused push is tried again, and a dead token is forgotten`, async () => {
        const { hunter, pro, pay, path } = await holdingScene(server);
        const [busy, dead] = [`busy-${platform}`, `dead-${platform}`];
        await hunter.put('/push/device', { platform, token: busy });
        await pro.put('/push/device', { platform, token: dead });
        await pay();
        await sweep();
        await sweepLater();
        await server.setClock('2027-09-01T14:00:00Z');

        const params = { bookingId: path.split('/').at(-1) };
        const push = { token: busy, title: 'Booking confirmed', screen: 'BookingDetail', params };
        assert.deepEqual(triesFor(busy), [push, push]);
        assert.equal(triesFor(dead).length, 1);
        assert.deepEqual(await server.db.rows('SELECT token FROM devices WHERE token = $1', [dead]), []);
    });
}

test('a phone hears nothing for someone who signed out or handed it on', async () => {
    const { hunter, pro, pay } = await holdingScene(server);
    await hunter.put('/push/device', { platform: 'ios', token: 'signed-out' });
    await pro.put('/push/device', { platform: 'ios', token: 'handed-on' });
    await pay();
    await hunter.post('/auth/sign-out');
    await (await server.hunter()).put('/push/device', { platform: 'ios', token: 'handed-on' });
    await sweep();
    assert.deepEqual([...triesFor('signed-out'), ...triesFor('handed-on')], []);
});
