import { useTranslation } from 'react-i18next';
import { useFormState } from 'react-hook-form';

import { Icon } from '../Icon';
import { Row, Stack } from '../Layout';
import { NoticeBox } from '../NoticeBox';
import { Text } from '../Text';
import { styles } from './styles/Field.styles';

/** A label over any control, with its error or hint below. */
export function Field({ label, optional, hint, error, style, children }) {
    const { t } = useTranslation();
    return (
        <Stack gap="xs" style={style}>
            {label ? (
                <Text variant="small" style={styles.label}>
                    {optional ? t('form.optional', { label }) : label}
                </Text>
            ) : null}
            {children}
            {error ? (
                <Row gap="xs" align="flex-start" role="alert" aria-live="polite">
                    <Icon name="alert-circle" size={16} color="danger" style={styles.errorIcon} />
                    <Text variant="small" color="danger" style={styles.error}>
                        {error}
                    </Text>
                </Row>
            ) : null}
            {hint && !error ? (
                <Text variant="small" color="muted">
                    {hint}
                </Text>
            ) : null}
        </Stack>
    );
}

/** Shows a failed save that no field explains. Put it above the form's button. */
export function FormError({ control }) {
    const error = useFormState({ control }).errors.root?.server;
    return error ? <NoticeBox tone="danger" message={error.message} /> : null;
}
