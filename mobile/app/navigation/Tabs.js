import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { guardScreen } from '../../components/CrashBoundary';
import { useInboxBadge } from '../../hooks/useInboxBadge';
import { usePush } from '../../hooks/usePush';
import { useSavedBookings } from '../../hooks/useSavedBookings';
import { useIsPro } from '../../stores/session';
import { TABS } from './screens';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

/** Always at the bottom of the stack, so what it mounts lasts for as long as someone is signed in. */
export function Tabs() {
    const isPro = useIsPro();
    const unread = useInboxBadge();
    usePush();
    useSavedBookings();
    return (
        <Tab.Navigator
            tabBar={(props) => <TabBar {...props} />}
            screenOptions={{ headerShown: false }}
            screenLayout={guardScreen}
        >
            {Object.entries(TABS)
                .filter(([, { proOnly }]) => isPro || !proOnly)
                .map(([name, { component }]) => (
                    <Tab.Screen
                        key={name}
                        name={name}
                        component={component}
                        options={{ tabBarBadge: name === 'Inbox' ? unread : undefined }}
                    />
                ))}
        </Tab.Navigator>
    );
}
