import { hold } from './arrange.js';

/** One hunter holding a slot that starts 2027-11-08 at 06:00 in Denver (13:00Z), with ways to act on it and look at it. */
export async function holdingScene(server, { quantity = 1, ...business } = {}) {
    const pro = await server.professional(business);
    const slot = await pro.addSlot({ date: '2027-11-08', capacity: quantity });
    const hunter = await server.hunter();
    const path = `/bookings/${(await hold(hunter, slot, { quantity })).id}`;

    const scene = {
        pro,
        hunter,
        slot,
        path,
        pay: () => scene.hunter.post(`${path}/pay`),
        read: () => scene.pro.get(path),
        booked: async () => (await scene.pro.get('/pro/slots?from=2027-11-08&to=2027-11-08')).items[0].booked,
        /** What the gateway moved for this booking, as `charge 40000`. */
        moved: async () =>
            (await server.movements())
                .filter(({ bookingId }) => path.endsWith(`/${bookingId}`))
                .map(({ kind, amountCents }) => `${kind} ${amountCents}`),
        ledger: () =>
            server.db.rows('SELECT month, amount_cents, fee_cents FROM ledger WHERE provider_id = $1 ORDER BY seq', [
                pro.provider.id,
            ]),
        /** Moves the clock and signs both in again, since a token lasts only 30 days. */
        async jumpTo(now, options) {
            await server.setClock(now, options);
            scene.pro = await server.signIn(pro.user.email);
            scene.hunter = await server.signIn(hunter.user.email);
        },
    };
    return scene;
}

export async function paidScene(server, options) {
    const scene = await holdingScene(server, options);
    await scene.pay();
    return scene;
}
