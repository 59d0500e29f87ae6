import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountRefresh } from '../../api/account';
import { connectSocket } from '../../api/socket';
import { guardScreen } from '../../components/CrashBoundary';
import { navigationTheme } from '../../constants/libraryThemes';
import { useSession } from '../../stores/session';
import { linking } from './linking';
import { navigationRef, openWaitingScreen } from './navigationRef';
import { STACK } from './screens';
import { Tabs } from './Tabs';
import { useFetchAhead } from './useFetchAhead';

const Stack = createNativeStackNavigator();

function stateFor(landing) {
    if (!landing) return undefined;
    return { routes: [...new Set(['Tabs', landing])].map((name) => ({ name })) };
}

export function SignedIn() {
    const { t } = useTranslation();
    const landing = useSession((session) => session.landing);
    useEffect(() => connectSocket(), []);
    useAccountRefresh();
    useFetchAhead();
    return (
        <NavigationContainer
            ref={navigationRef}
            theme={navigationTheme}
            linking={linking}
            initialState={stateFor(landing)}
            documentTitle={{ formatter: () => t('appName') }}
            onReady={openWaitingScreen}
        >
            <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
                <Stack.Screen name="Tabs" component={Tabs} />
                {Object.entries(STACK).map(([name, { component }]) => (
                    <Stack.Screen key={name} name={name} component={component} />
                ))}
            </Stack.Navigator>
        </NavigationContainer>
    );
}
