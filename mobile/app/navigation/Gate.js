import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { persistOptionsFor } from '../../api/offlineCache';
import { queryClient } from '../../api/queryClient';
import { useUser } from '../../stores/session';
import SignIn from '../auth/SignIn';
import Welcome from '../auth/Welcome';
import { SignedIn } from './SignedIn';

const OnceRestored = ({ children }) => (useIsRestoring() ? null : children);

/** Signing in happens outside the navigator, so the address that the app was opened with is still there afterwards. */
export function Gate() {
    const user = useUser();
    if (!user) return <SignIn />;
    if (user.roles.length === 0) return <Welcome />;
    return (
        <PersistQueryClientProvider
            key={user.id}
            client={queryClient}
            persistOptions={persistOptionsFor(user.id, Constants.expoConfig.version)}
        >
            <OnceRestored>
                <SignedIn />
            </OnceRestored>
        </PersistQueryClientProvider>
    );
}
