import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Scenery, Stack, Text } from '../../components';
import { CodeForm, EmailForm } from '../../components/auth';
import { KeyboardAwareScrollView } from '../../components/keyboard';
import { colors, space } from '../../constants/theme';
import { styles } from './styles/SignIn.styles';

// Keeps the button under a field above the keyboard too.
const ROOM_BELOW_FIELD = 96;

export default function SignIn() {
    const { t } = useTranslation('account');
    const { top, bottom } = useSafeAreaInsets();
    const [{ email, codeSent }, setStep] = useState({ email: '', codeSent: false });
    return (
        <View style={styles.screen}>
            <KeyboardAwareScrollView
                bottomOffset={ROOM_BELOW_FIELD}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, { paddingBottom: bottom + space.xl }]}
            >
                <View style={[styles.hero, { paddingTop: top + space.xl }]}>
                    <View style={styles.scenery}>
                        <Scenery seed="Packstring" palette={0} />
                    </View>
                    <Text variant="banner" color="white" style={styles.brand}>
                        {t('appName')}
                    </Text>
                    <LinearGradient
                        colors={[colors.clear, colors.scrim, colors.navy]}
                        locations={[0, 0.25, 0.7]}
                        style={styles.pitch}
                    >
                        <Text variant="headline" color="white" heading={1} maxFontSizeMultiplier={1.2}>
                            {t('signIn.headline')}
                        </Text>
                        <Text color="white">{t('signIn.tagline')}</Text>
                    </LinearGradient>
                </View>
                <Stack style={styles.card}>
                    {codeSent ? (
                        <CodeForm email={email} onChangeEmail={() => setStep({ email, codeSent: false })} />
                    ) : (
                        <EmailForm email={email} onSent={(sentTo) => setStep({ email: sentTo, codeSent: true })} />
                    )}
                </Stack>
            </KeyboardAwareScrollView>
        </View>
    );
}
