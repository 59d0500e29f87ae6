import { useTranslation } from 'react-i18next';

import { Button, Card, IconTile, InfoRow, Row, Stack, Text } from '..';
import { styles } from './styles/RoleCard.styles';

const LOOKS = { hunter: { icon: 'compass', tone: 'info' }, pro: { icon: 'briefcase', tone: 'selling' } };

export function RoleCard({ role, ...button }) {
    const { t } = useTranslation('account', { keyPrefix: `welcome.${role}` });
    const { icon, tone } = LOOKS[role];
    return (
        <Card flush>
            <Stack gap="sm" style={styles.body}>
                <Row gap="md">
                    <IconTile name={icon} tone={tone} size={48} />
                    <Stack gap="none" fill>
                        <Text variant="title" heading={3}>
                            {t('title')}
                        </Text>
                        <Text variant="small" color="secondary">
                            {t('summary')}
                        </Text>
                    </Stack>
                </Row>
                {t('points', { returnObjects: true }).map((point) => (
                    <InfoRow key={point} icon="checkmark-circle" iconColor="success" text={point} />
                ))}
            </Stack>
            <Button
                label={t('action')}
                variant="solid"
                style={[styles.button, role === 'pro' && styles.selling]}
                {...button}
            />
        </Card>
    );
}
