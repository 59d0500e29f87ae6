import { after, DAY } from '@packstring/rules/durations';
import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '../../api/queryClient';
import { arrange, book, openApp } from '../../testing';
import { navigationRef } from './navigationRef';
import { STACK, TABS } from './screens';

const SCREENS = Object.entries({ ...TABS, ...STACK });

const people = {};
const ids = {};

beforeAll(async () => {
    people.hunter = await arrange.hunter();
    people.pro = await arrange.professional();
    people.gold = await arrange.professional({ plan: 'gold' });
    const slot = await people.pro.addSlot({
        date: after(new Date(), 20 * DAY)
            .toISOString()
            .slice(0, 10),
        capacity: 2,
    });
    ids.providerId = people.pro.provider.id;
    ids.bookingId = (await book(people.hunter, slot)).id;
    ids.conversationId = (await people.hunter.post('/conversations', { providerId: ids.providerId })).id;
});

function visitorOf(name, path) {
    if (name.startsWith('Gold')) return people.gold;
    return /^(pro\/|business)/.test(path) ? people.pro : people.hunter;
}

/** One answer may draw a part that asks for another, so loading is over only after several quiet looks in a row. */
async function untilLoaded() {
    let quietLooks = 0;
    await waitFor(() => {
        const busy = queryClient.isFetching() > 0 || screen.queryAllByRole('progressbar').length > 0;
        quietLooks = busy ? 0 : quietLooks + 1;
        expect(quietLooks).toBeGreaterThan(4);
    });
}

// A screen that throws, or that React or a library warns about, writes to the console.
test.each(SCREENS)('%s opens from its link and loads with no error', async (name, { path, component }) => {
    await component.preload?.();
    const logged = jest.spyOn(console, 'error').mockClear();
    await openApp({ as: visitorOf(name, path), path: `/app/${path.replace(/:(\w+)/, (_, param) => ids[param])}` });
    await untilLoaded();
    expect(navigationRef.getCurrentRoute().name).toBe(name);
    expect(screen.queryByText('This didn’t load')).toBeNull();
    expect(logged).not.toHaveBeenCalled();
});
