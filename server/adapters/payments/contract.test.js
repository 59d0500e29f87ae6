// What the server relies on in a payment gateway. It tests the module that PAYMENT_GATEWAY names, or else the local one.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { readConfig } from '../../config.js';
import { openDatabase } from '../../db/index.js';
import { createLog } from '../../log.js';
import { loadGateway } from './index.js';

const { PAYMENT_GATEWAY = 'local' } = readConfig();
const db = PAYMENT_GATEWAY === 'local' ? await openDatabase({ log: createLog('error') }) : null;
after(() => db?.close());

const connect = () => loadGateway(PAYMENT_GATEWAY, db);
const gateway = await connect();

/** A vendor's sandbox needs payers with a test card, which its gateway makes in `testPayer(outcome)`. */
async function payerWho(outcome) {
    if (gateway.testPayer) return gateway.testPayer(outcome);
    assert.equal(PAYMENT_GATEWAY, 'local', 'The gateway needs a testPayer(outcome) method for this test.');
    gateway.forceOutcomes([outcome]);
    return randomUUID();
}

const request = async (outcome, fields) => ({
    key: randomUUID(),
    payerId: await payerWho(outcome),
    amountCents: 14_99,
    ...fields,
});

/** The parts of an answer that the server reads. */
const gist = ({ outcome, reason, paymentRef }) => ({ outcome, reason, paymentRef });

async function assertRemembered(charge, answer) {
    const otherServer = await connect();
    assert.deepEqual(gist(await otherServer.lookUp({ key: charge.key })), gist(answer));
    assert.deepEqual(gist(await otherServer.charge(charge)), gist(answer));
}

test('a charge succeeds with a reference, and its key gives that answer again on any server', async () => {
    const charge = await request('success');
    const answer = await gateway.charge(charge);
    assert.equal(answer.outcome, 'success');
    assert.match(answer.paymentRef, /\S/);
    await assertRemembered(charge, answer);
});

test('another key is another payment, even for the same payer and amount', async () => {
    const charge = await request('success');
    const [first, second] = [await gateway.charge(charge), await gateway.charge({ ...charge, key: randomUUID() })];
    assert.equal(second.outcome, 'success');
    assert.notEqual(first.paymentRef, second.paymentRef);
});

test('one key sent five times at once makes one payment', async () => {
    const charge = await request('success');
    const answers = await Promise.all(Array.from({ length: 5 }, () => gateway.charge(charge)));
    const { paymentRef } = await gateway.lookUp({ key: charge.key });
    assert.ok(paymentRef);
    for (const answer of answers) {
        const isUndecided = answer.outcome === 'pending' || answer.reason === 'unreachable';
        assert.ok(isUndecided || answer.paymentRef === paymentRef, JSON.stringify(answer));
    }
});

test('a declined charge is a typed failure, and stays one', async () => {
    const charge = await request('declined');
    const answer = await gateway.charge(charge);
    assert.deepEqual([answer.outcome, answer.reason], ['failure', 'declined']);
    await assertRemembered(charge, answer);
});

test('a pending charge stays pending when it is looked up or sent again', async () => {
    const charge = await request('pending');
    const answer = await gateway.charge(charge);
    assert.equal(answer.outcome, 'pending');
    await assertRemembered(charge, answer);
});

test('an unknown key is absent, and looking it up does not use it up', async () => {
    const charge = await request('success');
    assert.equal((await gateway.lookUp({ key: charge.key })).outcome, 'absent');
    assert.equal((await gateway.charge(charge)).outcome, 'success');
});

test('one key opens one payout account, and another key another', async () => {
    const business = { key: randomUUID(), businessName: 'Contract Test Outfitters' };
    const opened = await gateway.openPayoutAccount(business);
    assert.equal(opened.outcome, 'success');
    assert.match(opened.payoutAccount, /\S/);
    assert.equal((await (await connect()).openPayoutAccount(business)).payoutAccount, opened.payoutAccount);
    assert.notEqual(
        (await gateway.openPayoutAccount({ ...business, key: randomUUID() })).payoutAccount,
        opened.payoutAccount,
    );
});

test('a booking is charged with its payout account and fee, and its refund can be repeated', async () => {
    const { payoutAccount } = await gateway.openPayoutAccount({
        key: randomUUID(),
        businessName: 'Contract Test Guides',
    });
    const charge = await request('success', {
        amountCents: 400_00,
        bookingId: randomUUID(),
        payoutAccount,
        feeCents: 25_00,
    });
    const { outcome, paymentRef } = await gateway.charge(charge);
    assert.equal(outcome, 'success');

    const refund = { key: randomUUID(), paymentRef, amountCents: charge.amountCents };
    const answer = await gateway.refund(refund);
    assert.equal(answer.outcome, 'success');
    assert.deepEqual(gist(await (await connect()).refund(refund)), gist(answer));
});
