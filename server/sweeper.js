import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { SCHEDULE } from './schedule.js';

/** Runs the schedule. A sweep never overlaps itself on one server, and a slow one holds up no other. */
export function createSweeper(ctx) {
    const stopping = new AbortController();
    setMaxListeners(SCHEDULE.length, stopping.signal);
    const latestRuns = new Map();

    async function drain(sweep) {
        let foundWork = false;
        while (!stopping.signal.aborted && (await sweep(ctx, ctx.clock.now())) > 0) {
            foundWork = true;
            // The embedded database never waits for I/O, so requests get their turn only here.
            await sleep(0);
        }
        return foundWork;
    }

    function run(sweep) {
        const next = () => drain(sweep);
        latestRuns.set(sweep, latestRuns.get(sweep)?.then(next, next) ?? next());
        return latestRuns.get(sweep);
    }

    async function repeat(sweep, everyMs) {
        while (!stopping.signal.aborted) {
            if (!sweeper.isPaused) {
                await run(sweep).catch((error) => ctx.log.error({ err: error, sweep: sweep.name }, 'sweep failed'));
            }
            await sleep(everyMs, null, { signal: stopping.signal, ref: false }).catch(() => {});
        }
    }

    const sweeper = {
        isPaused: false,
        start() {
            for (const [sweep, everyMs] of SCHEDULE) repeat(sweep, everyMs);
        },
        /** Resolves when nothing more is due, counting the work that one sweep makes for another. */
        async runAllDue() {
            for (let foundWork = true; foundWork;) {
                foundWork = false;
                for (const [sweep] of SCHEDULE) foundWork = (await run(sweep)) || foundWork;
            }
        },
        async stop() {
            stopping.abort();
            await Promise.allSettled(latestRuns.values());
        },
    };
    return sweeper;
}
