import { after, DAY, MINUTE } from '@packstring/rules/durations';

import { completeFinishedBookings } from '../features/bookings/index.js';
import { renewDuePlans } from '../features/memberships/index.js';

/** Plays events in their order of time on a clock of its own, so that the past is made by the real use cases. */
export function createTimeline(realContext) {
    const today = realContext.clock.now();
    const events = [];
    let now = today;
    const ctx = { ...realContext, clock: { now: () => now } };

    return {
        ctx,
        on: (daysAgo, happen) => events.push({ daysAgo, happen }),
        async play() {
            events.sort((one, other) => other.daysAgo - one.daysAgo);
            for (const [at, { daysAgo, happen }] of events.entries()) {
                now = after(today, -daysAgo * DAY - (events.length - at) * MINUTE);
                if (daysAgo !== events[at - 1]?.daysAgo) {
                    while (await renewDuePlans(ctx, now));
                    await completeFinishedBookings(ctx, now);
                }
                await happen();
            }
        },
    };
}
