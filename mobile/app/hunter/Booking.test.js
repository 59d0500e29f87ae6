import { addDays, toLocalDate } from '@packstring/rules/localTime';
import { screen } from '@testing-library/react-native';

import { arrange, controls, hold, openApp, press, setSignal, type } from '../../testing';

/** A hunter, and an outfitter with four places at $500 a person twenty days from the server's today. */
async function scene() {
    const pro = await arrange.professional({
        service: { priceUnit: 'person', priceCents: 500_00, meetingInstructions: 'At the second gate' },
    });
    const hunter = await arrange.hunter();
    const { headers } = await hunter.try.get('/health');
    const today = toLocalDate(Number(headers.get('x-server-time')), pro.provider.timeZone);
    return { pro, hunter, slot: await pro.addSlot({ date: addDays(today, 20), capacity: 4 }) };
}

test('a hunter goes from a profile to a confirmed booking', async () => {
    const { pro, hunter } = await scene();
    await openApp({ as: hunter, path: `/app/providers/${pro.provider.id}` });
    await press(/\$500 \/ person, 4 places left/);
    await press('Increase Party size');
    await press('Book');
    await screen.findByText('2 people × $500.00');
    await type('Notes for the provider', 'Two bull tags');
    await press('Pay');
    await press('Pay $1,000.00');

    expect(await screen.findByText('At the second gate')).toBeOnTheScreen();
    const [booking] = await hunter.all('/bookings');
    expect(booking).toMatchObject({ status: 'confirmed', quantity: 2, notes: 'Two bull tags' });
    const movements = (await controls.movements()).filter(({ bookingId }) => bookingId === booking.id);
    expect(movements).toMatchObject([{ kind: 'charge', amountCents: 1000_00 }]);
});

test('a hold left from earlier is paid from My Bookings, once there is a signal', async () => {
    const { hunter, slot } = await scene();
    await hold(hunter, slot);
    await openApp({ as: hunter, path: '/app/bookings' });
    await press(/^Finish paying/);
    await screen.findByRole('button', { name: 'Pay $500.00' });

    setSignal(false);
    expect(await screen.findByRole('button', { name: 'Pay $500.00', disabled: true })).toBeOnTheScreen();
    setSignal(true);
    await press('Pay $500.00');
    expect(await screen.findByText('You’re booked')).toBeOnTheScreen();
});
