import { useTranslation } from 'react-i18next';

import { Button, Card, IconTile, InfoRow, NoticeBox, OfflineNote, Row, Stack, Text } from '..';
import { useSetUpPayout } from '../../api/providers';
import { toast } from '../../stores/overlays';
import { TestMoneyNote } from '../plans/TestMoneyNote';

export function PayoutSetup({ onDone }) {
    const { t } = useTranslation('providers', { keyPrefix: 'payout' });
    const setUp = useSetUpPayout();
    const { outcome, reason } = setUp.data ?? {};

    async function start() {
        // A rejection shows below, from the mutation's own state.
        const answer = await setUp.mutateAsync().catch(() => null);
        if (answer?.outcome !== 'success') return;
        toast(t('ready'));
        onDone?.();
    }

    return (
        <Card>
            <Row gap="md">
                <IconTile name="wallet-outline" />
                <Stack fill>
                    <Text variant="cardTitle">{t('title')}</Text>
                </Stack>
            </Row>
            {['hunterPays', 'feeFirst', 'noNumbers'].map((fact) => (
                <InfoRow key={fact} icon="checkmark-circle" iconColor="success" text={t(`facts.${fact}`)} />
            ))}
            <TestMoneyNote />
            {outcome === 'pending' && <NoticeBox tone="waiting" message={t('pending')} />}
            {outcome === 'failure' && <NoticeBox tone="danger" message={t(`failures.${reason}`)} />}
            {setUp.isError && <NoticeBox tone="danger" message={setUp.error.message} />}
            <OfflineNote />
            <Button
                needsSignal
                label={t(outcome === 'pending' ? 'checkAgain' : 'setUp')}
                loading={setUp.isPending}
                onPress={start}
            />
        </Card>
    );
}
