import { addDays, toLocalDate } from '@packstring/rules/localTime';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { arrange, hold, openApp, press, type } from '../../testing';

/** Answers the system's picker, which works in UTC, with a local date and time. */
async function pick(label, local) {
    await press(label);
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(`${local}Z`));
    if (Platform.OS === 'ios') await press('Done');
}

test('a tracker adds three nights with the system pickers, and sees a hold arrive', async () => {
    const pro = await arrange.professional({ profile: { categories: ['blood_tracking'] } });
    const { headers } = await pro.try.get('/health');
    const first = addDays(toLocalDate(Number(headers.get('x-server-time')), pro.provider.timeZone), 10);
    await openApp({ as: pro, path: `/app/pro/calendar?date=${first}` });

    await press('Add availability');
    await pick('Start time', `${first}T17:00`);
    await pick('End time', `${first}T02:30`);
    await type('Rate', '$1,250');
    await press('Every few days', 'radio');
    await pick('Repeat until', `${addDays(first, 2)}T00:00`);
    await press('Add 3 blocks');
    await screen.findByText('Added 3 blocks.');

    const { items } = await pro.get('/pro/slots');
    expect(items.map(({ startLocal }) => startLocal)).toEqual([0, 1, 2].map((day) => `${addDays(first, day)}T17:00`));
    expect(items.map(({ endLocal }) => endLocal.slice(0, 10))).toEqual([1, 2, 3].map((day) => addDays(first, day)));
    expect(items[0].rateCents).toBe(1250_00);

    await hold(await arrange.hunter(), items[0]);
    expect(await screen.findByText('Party of 1 · Awaiting payment')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /Full, 1 taken, Locked$/ })).toBeOnTheScreen();
});
