import { useTranslation } from 'react-i18next';
import { ProgressBar } from 'react-native-paper';

import { Button, IconButton, Photo, Row, Stack, Text } from '..';
import { styles } from './styles/Composer.styles';

/** The photo that goes with the draft: its `upload` while that lasts, then its `url`. */
export function Attachment({ url, upload, onRetry, onRemove }) {
    const { t } = useTranslation('messages');
    const isUploading = upload && !upload.error;
    return (
        <Row gap="md">
            <Photo url={upload?.uri ?? url} size="list" style={styles.thumbnail} />
            <Stack gap="xs" fill>
                <Text variant="small" color={upload?.error ? 'danger' : 'secondary'} aria-live="polite">
                    {upload?.error?.message ?? t(isUploading ? 'composer.uploading' : 'composer.attached')}
                </Text>
                {isUploading && (
                    <Stack style={styles.progress}>
                        <ProgressBar aria-label={t('composer.uploading')} progress={upload.progress} />
                    </Stack>
                )}
                {upload?.error && (
                    <Button label={t('actions.retry')} variant="secondary" small needsSignal onPress={onRetry} />
                )}
            </Stack>
            <IconButton icon="close" tone="neutral" label={t('composer.remove')} onPress={onRemove} />
        </Row>
    );
}
