// The local gateway in a process of its own, with its own memory, which misbehaves while it is told to.
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { createLocalGateway } from '../server/adapters/payments/local.js';
import { openDatabase } from '../server/db/index.js';
import { createDice } from './dice.js';

const BAD_OUTCOMES = ['pending', 'pending', 'declined', 'cancelled', 'unreachable', 'lost'];

const db = await openDatabase({});
const gateway = createLocalGateway(db);
const dice = createDice(process.argv[2]);
const counts = { slow: 0, silent: 0, failed: 0 };
let isUnruly = false;
let underWay = 0;

const controls = {
    misbehave() {
        isUnruly = true;
    },
    async calmDown() {
        isUnruly = false;
        while (underWay > 0) await sleep(50);
        gateway.forceOutcomes([]);
        await gateway.settlePending('success');
        return counts;
    },
    operations: () => db.rows("SELECT * FROM gateway.operations WHERE outcome = 'success'"),
};

async function answerUnruly(method, request) {
    if (dice.chance(0.02)) {
        // Often longer than the servers wait, so that the money moves after they gave up.
        counts.slow++;
        await sleep(dice.below(3000));
    }
    if (method !== 'lookUp' && dice.chance(0.15)) {
        counts.failed++;
        gateway.forceOutcomes([dice.pick(BAD_OUTCOMES)]);
    }
    return gateway[method](request);
}

const server = createServer(async (incoming, response) => {
    const method = incoming.url.slice(1);
    // A server that is killed mid-request leaves half a body.
    const request = await json(incoming).catch(() => null);
    if (!request) return;
    if (controls[method]) return response.end(JSON.stringify((await controls[method]()) ?? {}));

    underWay++;
    const answer = await (isUnruly ? answerUnruly(method, request) : gateway[method](request));
    underWay--;
    if (isUnruly && dice.chance(0.005)) counts.silent++;
    else response.end(JSON.stringify(answer));
});

setInterval(() => isUnruly && gateway.settlePending(dice.chance(0.8) ? 'success' : 'declined'), 2000);
server.listen(0, '127.0.0.1', () => process.send(`http://127.0.0.1:${server.address().port}`));
process.on('disconnect', () => process.exit());
