import './locales';

import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { watchConnectivity } from './api/connectivity';
import { queryClient } from './api/queryClient';
import { Gate } from './app/navigation/Gate';
import { Overlays } from './components';
import { KeyboardProvider } from './components/keyboard';
import { paperTheme } from './constants/libraryThemes';
import { fonts } from './constants/theme';
import { restoreSession, useSession } from './stores/session';
import { styles } from './styles/Root.styles';

export function Root() {
    useFonts({ [fonts.mono]: SpaceMono_700Bold });
    const restored = useSession((session) => session.restored);
    useEffect(() => {
        restoreSession();
        return watchConnectivity();
    }, []);

    return (
        <SafeAreaProvider style={styles.window}>
            <QueryClientProvider client={queryClient}>
                <PaperProvider theme={paperTheme}>
                    <KeyboardProvider>
                        <StatusBar style="light" />
                        <View style={styles.column}>
                            {restored && <Gate />}
                            <Overlays />
                        </View>
                    </KeyboardProvider>
                </PaperProvider>
            </QueryClientProvider>
        </SafeAreaProvider>
    );
}
