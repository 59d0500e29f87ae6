import { formatCents } from '@packstring/rules/money';
import { useTranslation } from 'react-i18next';

import { Badge, Button, Card, InfoRow, Row, Stack, Text } from '..';
import { Medal } from './Medal';
import { styles } from './styles/PlanCard.styles';
import { describeFee, planName } from './wording';

/** `config` is a PlanConfig row. `badge` and `action` are the props of a Badge and a Button. */
export function PlanCard({ config, isCurrent, badge, action, note }) {
    const { t } = useTranslation('plans');
    const { plan, monthlyCents, inAppBooking } = config;
    const benefits = [describeFee(config), ...t(`cards.${plan}.benefits`, { returnObjects: true })];
    return (
        <Card role="group" aria-label={t('cards.label', { plan: planName(plan) })} style={isCurrent && styles.current}>
            <Row gap="md">
                <Medal plan={plan} />
                <Stack gap="none" fill>
                    <Row spread wrap>
                        <Text variant="title" heading={3}>
                            {planName(plan)}
                        </Text>
                        {badge && <Badge {...badge} />}
                    </Row>
                    <Text variant="small" color="secondary">
                        {t(`cards.${plan}.suits`)}
                    </Text>
                </Stack>
            </Row>
            <Row align="baseline" wrap>
                <Text variant="figure" style={styles.price}>
                    {formatCents(monthlyCents)}
                </Text>
                <Text color="secondary">{t('cards.perMonth')}</Text>
            </Row>
            <Stack gap="sm">
                {benefits.map((benefit) => (
                    <InfoRow key={benefit} icon="checkmark-circle" iconColor="success" text={benefit} color="text" />
                ))}
                {!inAppBooking && <InfoRow icon="remove-circle" iconColor="muted" text={t('cards.noCalendar')} />}
            </Stack>
            {action && <Button needsSignal {...action} />}
            {note ? (
                <Text variant="small" color="muted" center>
                    {note}
                </Text>
            ) : null}
        </Card>
    );
}
