import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { useSession } from '../stores/session';
import { persistOptionsFor } from './offlineCache';

const ANDROID_KEY_LIMIT = 2_000_000;

beforeAll(() => useSession.setState({ user: { id: 'hunter' } }));

const newClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity, retry: false } } });

/** Saves one person's cache, and gives what a cold start reads back. */
async function afterRestart(queryClient, reader = 'hunter') {
    await persistQueryClientSave({ queryClient, ...persistOptionsFor('hunter', '1') });
    const restarted = newClient();
    await persistQueryClientRestore({ queryClient: restarted, ...persistOptionsFor(reader, '1') });
    return restarted;
}

const failWith = (client, queryKey, error) => client.prefetchQuery({ queryKey, queryFn: () => Promise.reject(error) });

test('a full cache fits one Android key, keeping bookings first and then what is latest', async () => {
    const client = newClient();
    client.setQueryData(['bookings', 'old'], 'Meet at the trailhead', { updatedAt: 1 });
    for (let search = 1; search <= 40; search++) {
        client.setQueryData(['search', search], '鹿'.repeat(40_000), { updatedAt: 1 + search });
    }
    const restarted = await afterRestart(client);

    expect(new Blob([await AsyncStorage.getItem('packstring.cache')]).size).toBeLessThan(ANDROID_KEY_LIMIT);
    expect(restarted.getQueryData(['bookings', 'old'])).toBe('Meet at the trailhead');
    expect(restarted.getQueryData(['search', 40])).toBeDefined();
    expect(restarted.getQueryData(['search', 1])).toBeUndefined();
});

test('data outlives a failed refresh, with its age, unless the server said that it is gone', async () => {
    const client = newClient();
    client.setQueryData(['bookings', 'kept'], 'Confirmed', { updatedAt: 1234 });
    client.setQueryData(['profile', 'gone'], 'Closed down');
    await failWith(client, ['bookings', 'kept'], { code: 'unreachable' });
    await failWith(client, ['profile', 'gone'], { code: 'not_found', status: 404 });
    const restarted = await afterRestart(client);

    expect(restarted.getQueryState(['bookings', 'kept'])).toMatchObject({
        status: 'success',
        data: 'Confirmed',
        dataUpdatedAt: 1234,
    });
    expect(restarted.getQueryData(['profile', 'gone'])).toBeUndefined();
});

test('a long list keeps its first pages', async () => {
    const client = newClient();
    const pages = Array.from({ length: 50 }, (_, page) => page);
    client.setQueryData(['search'], { pages, pageParams: pages });
    const firstFive = [0, 1, 2, 3, 4];
    expect((await afterRestart(client)).getQueryData(['search'])).toEqual({ pages: firstFive, pageParams: firstFive });
});

test('another person reads nothing of it', async () => {
    const client = newClient();
    client.setQueryData(['bookings'], 'Private');
    expect((await afterRestart(client, 'someone else')).getQueryData(['bookings'])).toBeUndefined();
    expect(await AsyncStorage.getItem('packstring.cache')).toBeNull();
});
