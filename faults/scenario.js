import { setTimeout as sleep } from 'node:timers/promises';

import { DAY, SECOND } from '@packstring/rules/durations';
import pMap from 'p-map';

import { audit } from './audit.js';
import { createDice } from './dice.js';
import { startLoad } from './load.js';
import { openSite } from './site.js';

// February is short, so that the tokens of the set-up still work when its plans fall due.
const SIGN_UP = Date.parse('2027-02-01T12:00:00Z');
const RUN = Date.parse('2027-03-01T12:00:00Z');
const SPEED = 30;
const KILLS_FOR_EACH_COHORT = 10;
const KILLS_FOR_EACH_DATABASE_RESTART = 6;
const LONGEST_RUN_MS = 3600 * SECOND;

const clockFrom = (origin, speed) => ({ origin, startedAt: Date.now(), speed });
const make = (count, create) => pMap(Array(count).fill(), create, { concurrency: 4 });

/** Professionals sign up in cohorts, so that renewals fall due all through the run. */
async function signUp(site, kills) {
    const people = { pros: [], slots: [] };
    for (let cohort = 0; cohort < kills / KILLS_FOR_EACH_COHORT; cohort++) {
        const server = await site.serve(clockFrom(SIGN_UP + cohort * KILLS_FOR_EACH_COHORT * SECOND * SPEED, 1));
        people.hunters ??= await make(40, () => server.hunter());
        await make(20, async (_, at) => {
            const service = { priceUnit: 'person', priceCents: 100_00 + at * 1234 };
            const pro = await server.professional({ plan: at % 2 ? 'bronze' : 'silver', service });
            const season = await pro.post('/pro/slots', {
                serviceId: pro.service.id,
                startLocal: '2027-03-03T06:00',
                endLocal: '2027-03-03T18:00',
                capacity: 12,
                repeat: { everyDays: 1, until: '2027-04-30' },
            });
            people.pros.push(pro);
            people.slots.push(...season.items);
        });
        await server.stop();
    }
    return people;
}

async function wreakHavoc(site, people, { kills, bookings, seed }) {
    const dice = createDice(`${seed} havoc`);
    const clock = clockFrom(RUN, SPEED);
    const servers = await make(site.cluster ? 2 : 1, () => site.serve(clock));
    await site.gateway('misbehave');
    const load = startLoad({ ...people, urls: servers.map(({ url }) => url), dice: createDice(`${seed} load`) });

    const done = { kills: 0, databaseRestarts: 0 };
    while (done.kills < kills || load.acknowledged.paid.size < bookings) {
        if (Date.now() - clock.startedAt > LONGEST_RUN_MS) throw new Error('Bookings have stopped going through.');
        await sleep(500 + dice.below(site.cluster ? 1000 : 3000));
        const victim = dice.below(servers.length);
        await servers[victim].kill();
        servers[victim] = await site.serve(clock, new URL(servers[victim].url).port);
        if (++done.kills % KILLS_FOR_EACH_DATABASE_RESTART === 0 && site.cluster) {
            await site.cluster.restart(done.databaseRestarts++ % 2 ? 'fast' : 'immediate');
        }
    }
    await Promise.all([load.stop(), ...servers.map((server) => server.kill())]);
    return { done, acknowledged: load.acknowledged };
}

/** Three days on and with the gateway calm, a server must put everything right by itself. */
async function recover(site, acknowledged) {
    for (let rounds = 1; ; rounds++) {
        const server = await site.serve(clockFrom(RUN + (2 + rounds) * DAY, SPEED));
        await sleep(4 * SECOND);
        await server.stop();
        const operations = await site.gateway('operations');
        const result = await site.withDatabase((db) => audit(db, operations, acknowledged));
        if (rounds === 6 || Object.values(result.faults).every((cases) => cases.length === 0)) return result;
    }
}

export async function runScenario(databaseKind, options) {
    const site = await openSite(databaseKind, options.seed);
    try {
        const people = await signUp(site, options.kills);
        const { done, acknowledged } = await wreakHavoc(site, people, options);
        const gatewayFaults = await site.gateway('calmDown');
        const { faults, figures } = await recover(site, acknowledged);
        const { soldOut } = acknowledged;
        return { faults, figures: { ...done, ...figures, soldOut, renewals: people.pros.length, gatewayFaults } };
    } finally {
        site.close();
    }
}
