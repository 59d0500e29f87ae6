import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from './api/queryClient';
import { Gate } from './app/navigation/Gate';
import { Overlays } from './components';
import { CrashBoundary } from './components/CrashBoundary';
import { KeyboardProvider } from './components/keyboard';
import { paperTheme } from './constants/libraryThemes';
import { useStartUp } from './hooks/useStartUp';
import { styles } from './styles/Root.styles';

export function Root() {
    const ready = useStartUp();
    return (
        <SafeAreaProvider style={styles.window}>
            <QueryClientProvider client={queryClient}>
                <PaperProvider theme={paperTheme}>
                    <KeyboardProvider>
                        <StatusBar style="light" />
                        <View style={styles.column}>
                            <CrashBoundary>{ready && <Gate />}</CrashBoundary>
                            <Overlays />
                        </View>
                    </KeyboardProvider>
                </PaperProvider>
            </QueryClientProvider>
        </SafeAreaProvider>
    );
}
