import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, describe, test } from 'node:test';

import { joinThread, threadScene } from '../../testing/chat.js';
import { scratchDatabase } from '../../testing/database.js';
import { createClient, needsPostgres } from '../../testing/index.js';
import { startServe } from '../../testing/processes.js';

describe('two servers on one PostgreSQL', needsPostgres, () => {
    let scratch;
    let servers = [];
    before(async () => {
        scratch = await scratchDatabase();
        servers = await Promise.all([1, 2].map(() => startServe({ settings: { DATABASE_URL: scratch.url } })));
    });
    after(async () => {
        await Promise.all(servers.map((server) => server.stop()));
        await scratch.drop();
    });

    const joinAt = (server, { token }, conversationId) => joinThread(createClient(server.url, token), conversationId);
    const joinEverywhere = (client, threads) =>
        Promise.all(servers.flatMap((server) => threads.map(({ id }) => joinAt(server, client, id))));

    test('the longest message and its receipt cross from one to the other', async () => {
        const { id, pro, asHunter } = await threadScene(servers[0]);
        const asPro = await joinAt(servers[1], pro, id);
        const arriving = once(asPro.socket, 'message:new');
        const sent = await asHunter.say('鹿'.repeat(4000));
        assert.deepEqual(await arriving, [sent]);
        const heard = once(asHunter.socket, 'thread:read');
        const receipt = await asPro.read();
        assert.deepEqual(await heard, [receipt]);
    });

    test('eight sockets racing in four threads store 30 messages between them', async () => {
        const hunter = await servers[0].hunter();
        const threads = await Promise.all([1, 2, 3, 4].map(() => threadScene(servers[0], { hunter })));
        const devices = await joinEverywhere(hunter, threads);
        const answers = await Promise.all(devices.flatMap((device) => [1, 2, 3, 4, 5, 6].map(() => device.try('Hi'))));
        const refusals = answers.filter(({ error }) => error).map(({ error }) => error.code);
        assert.deepEqual(refusals, Array(18).fill('rate_limited'));
        const stored = await Promise.all(threads.map(({ path }) => hunter.all(`${path}/messages`)));
        assert.equal(stored.flat().length, 30);
    });

    test('both members resend and read through both at once, and each message is stored once', async () => {
        const thread = await threadScene(servers[0]);
        const members = [thread.hunter, thread.pro];
        const devices = (await Promise.all(members.map((member) => joinEverywhere(member, [thread])))).flat();
        async function chatter(device) {
            for (let count = 0; count < 15; count++) {
                await device.say('Hi', { clientId: `message ${count}` });
                assert.equal((await device.read()).error, undefined);
            }
        }
        await Promise.all(devices.map(chatter));
        const stored = await thread.pro.all(`${thread.path}/messages`);
        assert.deepEqual(
            stored.map(({ seq }) => seq),
            Array.from({ length: 30 }, (_, index) => 30 - index),
        );
    });
});
