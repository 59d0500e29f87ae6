import { useTranslation } from 'react-i18next';
import { Modal, ScrollView } from 'react-native';
import { Dialog as PaperDialog } from 'react-native-paper';

import { Button } from './Button';
import { IconTile } from './Icon';
import { Stack } from './Layout';
import { styles } from './styles/Dialog.styles';
import { Text } from './Text';

/** Draws the question that `confirm()` asked. The Modal holds the keyboard's focus and hears Escape and Back. */
export function Dialog({ title, message, confirmLabel, cancelLabel, danger, icon, answer }) {
    const { t } = useTranslation();
    const decline = () => answer(false);
    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={decline}>
            <PaperDialog visible onDismiss={decline} style={styles.dialog}>
                <ScrollView contentContainerStyle={styles.content}>
                    <Stack style={styles.question}>
                        <IconTile
                            name={icon ?? (danger ? 'warning-outline' : 'help')}
                            tone={danger ? 'danger' : 'info'}
                            size={56}
                            round
                        />
                        <Text variant="title" center heading>
                            {title}
                        </Text>
                        {message ? (
                            <Text color="secondary" center>
                                {message}
                            </Text>
                        ) : null}
                    </Stack>
                    <Button label={confirmLabel} variant={danger ? 'danger' : 'main'} onPress={() => answer(true)} />
                    <Button label={cancelLabel ?? t('actions.cancel')} variant="link" onPress={decline} />
                </ScrollView>
            </PaperDialog>
        </Modal>
    );
}
