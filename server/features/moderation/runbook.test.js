import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { holdingScene, paidScene } from '../../testing/bookingScene.js';
import { threadScene } from '../../testing/chat.js';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { fileReport } from './index.js';

const server = await startTestServer();
const runbook = readFileSync(new URL('../../../docs/administration.md', import.meta.url), 'utf8');

/** Runs the SQL under a heading of the runbook, lets the server act, and gives each statement's rows. */
async function follow(heading, values = {}) {
    const sql = runbook.split(`## ${heading}\n`)[1].match(/```sql\n([^`]+)```/)[1];
    const answers = [];
    for (const statement of sql.trim().split('\n')) {
        answers.push(await server.db.rows(statement.replace(/(?<=')[A-Z_]+(?=')/g, (name) => values[name])));
    }
    await server.setClock(server.ctx.clock.now().toISOString());
    return answers;
}

async function latestResult() {
    const [[{ state, result }]] = await follow('See the result');
    return `${state}: ${result}`;
}

test('a dispute is read, refunded once and closed', async () => {
    const scene = await paidScene(server);
    const { id, reference } = await scene.read();
    await (await threadScene(server, scene)).asHunter.say('Where are you?');
    await fileReport(server.ctx, scene.hunter.user, { kind: 'booking', id, reason: 'other', details: 'No guide' });

    const [[flagged], [report], [dispute]] = await follow('Find what needs attention');
    assert.deepEqual([flagged.providerId, dispute.reference], [scene.pro.provider.id, reference]);
    const values = { REPORT_ID: report.reportId, REFERENCE: reference };
    const [messages, history] = await follow('Read a case', values);
    assert.deepEqual(
        messages.map(({ body }) => body),
        ['Where are you?'],
    );
    assert.deepEqual(
        history.map(({ event }) => event),
        ['held', 'paid', 'confirmed'],
    );

    await follow('Refund a booking', values);
    assert.equal(await latestResult(), 'done: Refunded $400.00.');
    await follow('Refund a booking', values);
    assert.equal(await latestResult(), 'done: Already refunded.');
    assert.deepEqual([await scene.moved(), await scene.booked()], [['charge 40000', 'refund 40000'], 0]);

    await follow('Close a report', values);
    assert.deepEqual(await follow('Find what needs attention'), [[], [], []]);
});

test('an unpaid or unknown booking is not refunded', async () => {
    const { reference } = await (await holdingScene(server)).read();
    await follow('Refund a booking', { REFERENCE: reference });
    assert.equal(await latestResult(), 'refused: This booking was never paid.');
    await assert.rejects(follow('Refund a booking', { REFERENCE: 'nothing' }), /No such booking/);
});

test('a provider is suspended and restored, and a review is hidden', async () => {
    const scene = await paidScene(server);
    await scene.jumpTo('2027-11-11T12:00:00.000Z');
    await scene.hunter.post(`${scene.path}/review`, { rating: 1, text: 'Abuse' });
    const review = await server.db.row('SELECT id, provider_id FROM reviews');
    const values = { PROVIDER_ID: review.providerId, REVIEW_ID: review.id };
    const stranger = await server.hunter();

    await follow('Suspend a provider', values);
    await assertRefused(stranger.try.get(`/providers/${review.providerId}`), 404, 'not_found');
    await follow('Restore a provider', values);
    await follow('Hide a review', values);
    assert.equal((await stranger.get(`/providers/${review.providerId}`)).ratingCount, 0);
});

test('the books agree until a slot or a booking is edited by hand', async () => {
    assert.deepEqual(await follow('Check the books'), [[], []]);
    await server.db.rows("UPDATE bookings SET status = 'refunded', places_taken = 0 WHERE status = 'completed'");
    const [, mismatches] = await follow('Check the books');
    assert.deepEqual(mismatches.map(({ problem }) => problem).sort(), ['ledger amount', 'ledger fee', 'places booked']);
});
