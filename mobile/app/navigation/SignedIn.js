import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { connectSocket } from '../../api/socket';
import { navigationTheme } from '../../constants/libraryThemes';
import { useSession } from '../../stores/session';
import { linking } from './linking';
import { navigationRef, openWaitingScreen } from './navigationRef';
import { STACK } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

function stateFor(landing) {
    if (!landing) return undefined;
    return { routes: [...new Set(['Tabs', landing])].map((name) => ({ name })) };
}

export function SignedIn() {
    const { t } = useTranslation();
    const landing = useSession((session) => session.landing);
    useEffect(() => connectSocket(), []);
    return (
        <NavigationContainer
            ref={navigationRef}
            theme={navigationTheme}
            linking={linking}
            initialState={stateFor(landing)}
            documentTitle={{ formatter: () => t('appName') }}
            onReady={openWaitingScreen}
        >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Tabs" component={Tabs} />
                {Object.entries(STACK).map(([name, { component }]) => (
                    <Stack.Screen key={name} name={name} component={component} />
                ))}
            </Stack.Navigator>
        </NavigationContainer>
    );
}
