import assert from 'node:assert/strict';
import { once } from 'node:events';
import { beforeEach, test } from 'node:test';

import { after, MINUTE } from '@packstring/rules/durations';

import { joinThread, threadScene } from '../../testing/chat.js';
import { assertRefused, book, hold, nextChange, startTestServer, TEST_START } from '../../testing/index.js';
import { uploadPhoto } from '../../testing/pictures.js';

const server = await startTestServer();

beforeEach(() => server.setClock(TEST_START));

const bodies = (messages) => messages.map(({ body }) => body);
const unreadOf = async (client) => (await client.get('/conversations/unread')).count;
const noticesOf = ({ user }) =>
    server.db.rows("SELECT data, read_at FROM notices WHERE user_id = $1 AND kind = 'new_message'", [user.id]);

test('a message before any booking arrives live, and counts as unread for the provider alone', async () => {
    const { id, path, pro, hunter, asHunter, asPro } = await threadScene(server);
    const arriving = once(asPro.socket, 'message:new');
    const sent = await asHunter.say('  Any elk tags left? <b>🦌</b> ');
    assert.deepEqual(
        [sent.conversationId, sent.senderId, sent.body, sent.photoUrl, sent.sentAt],
        [id, hunter.user.id, 'Any elk tags left? <b>🦌</b>', null, TEST_START],
    );
    assert.deepEqual(await arriving, [sent]);
    assert.deepEqual(await pro.all(`${path}/messages`), [sent]);

    const [thread] = await pro.all('/conversations');
    assert.deepEqual(
        [thread.hunterId, thread.providerId, thread.unreadPro, thread.unreadHunter, thread.other.name],
        [hunter.user.id, pro.provider.id, 1, 0, 'Test Hunter'],
    );
    assert.deepEqual([await unreadOf(pro), await unreadOf(hunter)], [1, 0]);
    assert.doesNotMatch(JSON.stringify([thread, await hunter.get(path)]), /@example\.com/);
});

test('a pair has one thread, however it is opened, and it outlasts the listing', async () => {
    const [pro, hunter, stranger] = await Promise.all([server.professional(), server.hunter(), server.hunter()]);
    const byProvider = { providerId: pro.provider.id };
    const bookingId = (await book(hunter, await pro.addSlot({ date: '2027-10-01' }))).id;
    await pro.patch('/pro/profile', { visible: false });
    await assertRefused(stranger.try.post('/conversations', byProvider), 404, 'not_found');
    await assertRefused(stranger.try.post('/conversations', { bookingId }), 404, 'not_found');

    const threads = await Promise.all([pro, hunter, pro].map((side) => side.post('/conversations', { bookingId })));
    threads.push(await hunter.post('/conversations', byProvider));
    assert.equal(new Set(threads.map(({ id }) => id)).size, 1);
    assert.equal(threads[1].other.hasProfile, false);
    await (await joinThread(hunter, threads[0].id)).say('Still on?');
});

test('nobody opens a thread with their own business, or with a hunter who only looked', async () => {
    const [pro, hunter] = await Promise.all([server.professional(), server.hunter()]);
    await assertRefused(pro.try.post('/conversations', { providerId: pro.provider.id }), 403, 'own_business');
    await assertRefused(hunter.try.post('/conversations', {}), 400, 'invalid_input');
    const { id } = await hold(hunter, await pro.addSlot({ date: '2027-10-01' }));
    await hunter.post(`/bookings/${id}/cancel`);
    await assertRefused(pro.try.post('/conversations', { bookingId: id }), 409, 'not_booked');
});

test('the inbox has both of a professional’s sides, latest message first, in pages', async () => {
    const buying = await threadScene(server, { hunter: await server.professional() });
    const pro = buying.hunter;
    const selling = [];
    for (let count = 0; count < 22; count++) selling.push(await threadScene(server, { pro }));
    const written = [selling[5], buying, selling[0]];
    for (const { asHunter } of written) await asHunter.say('Hello');

    const latestFirst = [...new Set([...selling, ...written].reverse())].map(({ id }) => id);
    const idsAt = async (path) => (await pro.all(path)).map(({ id }) => id);
    assert.deepEqual(await idsAt('/conversations'), latestFirst);
    assert.deepEqual(await idsAt('/conversations?started=true'), latestFirst.slice(0, 3));
});

test('a burst arrives in order, and history pages back and catches up from any message', async () => {
    const { path, pro, asHunter, asPro } = await threadScene(server);
    const texts = Array.from({ length: 25 }, (_, index) => `Message ${index}`);
    const arrived = [];
    const allArrived = new Promise((resolve) =>
        asPro.socket.on('message:new', (message) => arrived.push(message) === texts.length && resolve()),
    );
    await Promise.all([...texts.map((text) => asHunter.say(text)), allArrived]);
    assert.deepEqual(bodies(arrived), texts);
    assert.deepEqual(bodies(await pro.all(`${path}/messages`)), texts.toReversed());
    assert.deepEqual(bodies(await pro.all(`${path}/messages?after=${arrived[1].seq}`)), texts.slice(2).reverse());
    await assertRefused(pro.try.get(`${path}/messages?after=soon`), 400, 'invalid_input');
});

test('a resend from a new connection gives the stored message, and is not delivered again', async () => {
    const { id, hunter, asHunter, asPro } = await threadScene(server);
    const arriving = once(asPro.socket, 'message:new');
    const first = await asHunter.say('Once', { clientId: 'a' });
    await arriving;

    const next = once(asPro.socket, 'message:new');
    const again = await joinThread(hunter, id);
    assert.deepEqual(await again.say('Once, reworded', { clientId: 'a' }), first);
    await again.say('Twice');
    assert.deepEqual(bodies(await next), ['Twice']);
    assert.equal((await asPro.say('The same id from the other side', { clientId: 'a' })).seq, 3);
});

test('receipts reach the sender, are stored, and cover earlier messages only', async () => {
    const { id, path, pro, hunter, asHunter, asPro } = await threadScene(server);
    const sent = [await asHunter.say('One'), await asHunter.say('Two'), await asHunter.say('Three')];
    const states = async () =>
        (await hunter.all(`${path}/messages`))
            .reverse()
            .map(({ deliveredAt, readAt }) => (readAt ? 'read' : deliveredAt ? 'delivered' : 'sent'));
    assert.deepEqual(await pro.get('/conversations/unread'), { count: 3, undelivered: [sent[2].id] });

    const own = await asHunter.socket.emitWithAck('message:delivered', { messageId: sent[2].id });
    assert.equal(own.error.code, 'not_found');
    await asHunter.read();
    asPro.socket.emit('message:delivered', { messageId: sent[1].id });
    const [delivery] = await once(asHunter.socket, 'message:delivered');
    assert.deepEqual([delivery.conversationId, delivery.messageId], [id, sent[1].id]);
    assert.deepEqual(await states(), ['delivered', 'delivered', 'sent']);

    const otherDevice = await pro.connect();
    const heard = [asHunter.socket, otherDevice].map((socket) => once(socket, 'thread:read'));
    const receipt = await asPro.read({ seq: sent[0].seq });
    assert.deepEqual(await Promise.all(heard), [[receipt], [receipt]]);
    await asPro.socket.emitWithAck('message:delivered', sent[2]);
    assert.deepEqual(await states(), ['read', 'delivered', 'delivered']);

    await asPro.read();
    assert.deepEqual(await states(), ['read', 'read', 'read']);
    assert.deepEqual(await pro.get('/conversations/unread'), { count: 0, undelivered: [] });
});

test('a thread has one notice, with no words in it, which is read with the thread', async () => {
    const { id, pro, asHunter, asPro } = await threadScene(server);
    const unread = [{ data: { conversationId: id }, readAt: null }];
    const told = nextChange(asPro.socket, 'notices');
    const first = await asHunter.say('One');
    await asHunter.say('Two');
    await told;
    await asPro.read({ seq: first.seq });
    assert.deepEqual(await noticesOf(pro), unread);
    await asPro.read();
    assert.deepEqual(await noticesOf(pro), [{ ...unread[0], readAt: new Date(TEST_START) }]);
    await asHunter.say('Three');
    assert.deepEqual(await noticesOf(pro), unread);
});

test('the limit is 30 stored messages in any hour, over all threads', async () => {
    const one = await threadScene(server);
    const other = await threadScene(server, { hunter: one.hunter });
    const minute = (minutes) => after(TEST_START, minutes * MINUTE).toISOString();
    const first = await one.asHunter.say('First', { clientId: 'first' });
    await server.setClock(minute(20));
    for (let count = 1; count < 30; count++) await other.asHunter.say('More');

    await server.setClock(minute(59.999));
    const { error } = await one.asHunter.try('Too many');
    assert.deepEqual([error.code, error.retryAt], ['rate_limited', minute(60)]);
    assert.deepEqual(await one.asHunter.say('First', { clientId: 'first' }), first);
    await one.asPro.say('The other side is not limited');

    await server.setClock(minute(60));
    await one.asHunter.say('One place is free');
    assert.equal((await one.asHunter.try('But only one')).error.retryAt, minute(80));
});

test('a bad message is refused by cause and not stored', async () => {
    const { path, hunter, asHunter } = await threadScene(server);
    for (const [field, fields] of [
        ['body', { body: ' \n ' }],
        ['body', { body: 'x'.repeat(4001) }],
        ['body', { body: 'nul\0' }],
        ['clientId', { clientId: undefined }],
        ['conversationId', { conversationId: 7 }],
        ['photoUrl', { photoUrl: 'https://example.com/elk.jpg' }],
    ]) {
        assert.deepEqual(Object.keys((await asHunter.try('Fine', fields)).error.fields), [field]);
    }
    await asHunter.say('é'.repeat(4000));
    assert.equal((await hunter.all(`${path}/messages`)).length, 1);
});

test('only the two members reach a thread and its photos', async () => {
    const { id, path, pro, hunter, asHunter, asPro } = await threadScene(server);
    const stranger = await server.professional();
    const asStranger = await joinThread(stranger, id);
    const photoUrl = await uploadPhoto(hunter);
    assert.ok((await asPro.try('Not mine', { photoUrl })).error.fields.photoUrl);
    await assertRefused(pro.try.get(photoUrl), 404, 'not_found');

    const sent = await asHunter.say(undefined, { photoUrl });
    assert.deepEqual([sent.seq, sent.body, sent.photoUrl], [1, '', photoUrl]);
    assert.deepEqual(await pro.get(photoUrl), await hunter.get(photoUrl));
    for (const url of [photoUrl, path, `${path}/messages`])
        await assertRefused(stranger.try.get(url), 404, 'not_found');
    await assertRefused(stranger.try.post(`${path}/block`), 404, 'not_found');
    const delivery = asStranger.socket.emitWithAck('message:delivered', sent);
    for (const { error } of await Promise.all([asStranger.try('Hello'), asStranger.read(), delivery])) {
        assert.equal(error.code, 'not_found');
    }
    assert.deepEqual([await stranger.all('/conversations'), await unreadOf(pro)], [[], 1]);
});

test('a block stops both people in all their threads, until its maker lifts it', async () => {
    const { path, pro, hunter, asHunter, asPro } = await threadScene(server, { hunter: await server.professional() });
    const reversed = await threadScene(server, { hunter: pro, pro: hunter });
    const told = nextChange(asHunter.socket, 'conversations');
    assert.equal((await pro.post(`${path}/block`)).closedBy, 'blocked_by_you');
    await told;
    assert.equal((await hunter.delete(`${path}/block`)).closedBy, 'blocked');
    for (const side of [asHunter, asPro, reversed.asPro]) assert.equal((await side.try('Hello')).error.code, 'blocked');
    assert.equal((await pro.delete(`${path}/block`)).closedBy, null);
    await asHunter.say('Hello again');
});

test('a deleted member has no name and cannot be written to', async () => {
    const { path, pro, hunter, asHunter } = await threadScene(server);
    await server.db.rows('UPDATE users SET email = NULL, deleted_at = $2 WHERE id = $1', [pro.user.id, TEST_START]);
    const { closedBy, other } = await hunter.get(path);
    assert.deepEqual([closedBy, other.name, other.hasProfile], ['account_deleted', null, false]);
    assert.equal((await asHunter.try('Anyone there?')).error.code, 'account_deleted');
});
