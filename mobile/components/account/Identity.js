import { useTranslation } from 'react-i18next';

import { Avatar, Badge, Card, Row, Stack, Text } from '..';

export function Identity({ user, isPro }) {
    const { t } = useTranslation('account');
    return (
        <Card>
            <Row gap="lg">
                <Avatar name={user.displayName} size={64} />
                <Stack gap="xs" fill>
                    <Text variant="title">{user.displayName}</Text>
                    <Text variant="small" color="secondary">
                        {user.email}
                    </Text>
                    <Row wrap gap="xs">
                        <Badge tone="info" label={t('roles.hunter')} />
                        {isPro && <Badge tone="selling" label={t('roles.pro')} />}
                    </Row>
                </Stack>
            </Row>
        </Card>
    );
}
