import { setTimeout as sleep } from 'node:timers/promises';

import { orderFor } from '../server/testing/arrange.js';
import { createClient } from '../server/testing/client.js';

const MAX_RESENDS = 600;

/** Hunters who book, pay and cancel until `stop()`, and a record of what the servers acknowledged to them. */
export function startLoad({ urls, hunters, pros, slots, dice }) {
    const acknowledged = { paid: new Set(), cancelled: new Map(), soldOut: 0, serverErrors: [] };
    let isStopping = false;

    /** Resends, to any server, until one answers: an app cannot know whether a lost request was carried out. */
    async function post({ token }, path, body) {
        for (let resends = 0; resends < MAX_RESENDS && !isStopping; resends++) {
            const answer = await createClient(dice.pick(urls), token)
                .try.post(path, body)
                .catch(() => null);
            if (answer?.status === 500) acknowledged.serverErrors.push(path);
            if (answer?.status < 500) return answer.body;
            await sleep(200);
        }
        return {};
    }

    async function pay(hunter, path) {
        for (let taps = 0; taps < 3; taps++) {
            const { outcome } = await post(hunter, `${path}/pay`);
            if (outcome === 'success') return true;
            if (!outcome || dice.chance(0.1)) break;
        }
        // Some give up with a payment under way, and some walk away from it.
        if (dice.chance(0.7)) await post(hunter, `${path}/cancel`, { holdOnly: true });
        return false;
    }

    async function bookOnce(hunter) {
        // A fifth of the orders fight over a few slots, which sell out.
        const slot = slots[dice.below(dice.chance(0.2) ? 10 : slots.length)];
        const { id, error } = await post(hunter, '/bookings', orderFor(slot, { quantity: 1 + dice.below(3) }));
        if (error?.code === 'slot_unavailable') acknowledged.soldOut++;
        if (error?.code === 'too_many_holds') await sleep(200);
        if (!id || !(await pay(hunter, `/bookings/${id}`))) return;
        acknowledged.paid.add(id);

        if (!dice.chance(0.2)) return;
        const canceller = dice.chance(0.5) ? hunter : pros.find(({ provider }) => provider.id === slot.providerId);
        const { status } = await post(canceller, `/bookings/${id}/cancel`);
        if (status) acknowledged.cancelled.set(id, status);
    }

    const running = hunters.map(async (hunter) => {
        while (!isStopping) await bookOnce(hunter);
    });
    return {
        acknowledged,
        stop() {
            isStopping = true;
            return Promise.all(running);
        },
    };
}
