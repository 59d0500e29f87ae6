import { after, MINUTE } from '@packstring/rules/durations';

const START = '2027-09-01T16:00:00Z';

export const DAY_OUT = '2027-10-09';

/**
 * Resets the stand-in's clock to 1 September 2027, and makes a hunter and a listed professional with one slot, by
 * default on DAY_OUT. Other options are those of `arrange.professional`.
 */
export async function bookingScene(product, t, { slot: slotFields, ...business } = {}) {
    const { controls, arrange } = product;
    await controls.setClock(START);
    await controls.forceOutcomes();
    const [pro, hunter] = await Promise.all([arrange.professional(business), arrange.hunter()]);
    const slot = await pro.addSlot({ date: DAY_OUT, ...slotFields });
    const open = (path, options) => product.open(t, { as: hunter, path, ...options });
    return {
        pro,
        hunter,
        slot,
        open,
        openProfile: (options) => open(`/app/providers/${pro.provider.id}`, options),
        atMinute: (minutes, options) => controls.setClock(after(START, minutes * MINUTE), options),
        statuses: async () => (await hunter.all('/bookings')).map(({ status }) => status),
        booked: async () => (await pro.get('/pro/slots')).items.map(({ booked }) => booked),

        /** The money that moved for this hunter, as `charge 40000`. */
        async moved() {
            const ids = (await hunter.all('/bookings')).map(({ id }) => id);
            const movements = (await controls.movements()).filter(({ bookingId }) => ids.includes(bookingId));
            return movements.map(({ kind, amountCents }) => `${kind} ${amountCents}`);
        },
    };
}
