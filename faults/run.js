import { parseArgs } from 'node:util';

import { runScenario } from './scenario.js';

const { values: flags } = parseArgs({
    options: {
        short: { type: 'boolean' },
        seed: { type: 'string', default: '1' },
        database: { type: 'string', multiple: true, default: ['postgres', 'embedded'] },
    },
});
const size = flags.short ? { kills: 7, bookings: 300 } : { kills: 100, bookings: 10_000 };

const tally = { passed: 0, failed: 0 };
for (const database of flags.database) {
    // With one server, the embedded database is down for most of the run, and takes fewer bookings between kills.
    const bookings = database === 'embedded' ? size.bookings / 10 : size.bookings;
    const { faults, figures } = await runScenario(database, { ...size, bookings, seed: flags.seed });
    console.log(database, figures);
    for (const [promise, cases] of Object.entries(faults)) {
        tally[cases.length === 0 ? 'passed' : 'failed']++;
        console.log(cases.length === 0 ? `  ok: ${promise}` : `  BROKEN ${cases.length} times: ${promise}`);
        if (cases.length > 0) console.log(cases.slice(0, 5));
    }
}
console.log(`${tally.passed} passed, ${tally.failed} failed`);
process.exitCode = tally.failed === 0 ? 0 : 1;
