import { SECOND } from '@packstring/rules/durations';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space, tones } from '../constants/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { TONE_ICONS } from './NoticeBox';
import { styles } from './styles/Toast.styles';
import { Text } from './Text';

export function Toast({ toast, onDone }) {
    const { top } = useSafeAreaInsets();
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(onDone, (toast.tone === 'danger' ? 7 : 4) * SECOND);
        return () => clearTimeout(timer);
    }, [toast, onDone]);
    return (
        <View style={[styles.place, { top: top + space.sm }]}>
            <Row role="alert" style={styles.toast}>
                <Icon name={TONE_ICONS[toast.tone] ?? 'information-circle'} color={tones[toast.tone].backgroundColor} />
                <Text variant="strong" color="white" style={styles.message}>
                    {toast.message}
                </Text>
            </Row>
        </View>
    );
}
