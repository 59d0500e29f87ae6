import { useTranslation } from 'react-i18next';

import { formatDuration, formatRate } from '../../utils/format';
import { Button, Card, InfoRow, Row, Section, Stack, Text } from '..';
import { styles } from './styles/ServiceList.styles';

export function Inclusions({ service: { included, notIncluded } }) {
    const { t } = useTranslation('hunter');
    if (!included && !notIncluded) return null;
    return (
        <Stack gap="xs">
            {included ? (
                <InfoRow
                    icon="checkmark-circle"
                    iconColor="success"
                    text={t('services.included', { list: included })}
                />
            ) : null}
            {notIncluded ? (
                <InfoRow
                    icon="close-circle-outline"
                    iconColor="muted"
                    text={t('services.notIncluded', { list: notIncluded })}
                />
            ) : null}
        </Stack>
    );
}

/** `onSeeDates(serviceId)` adds a button. Other props go to the Card. */
export function ServiceCard({ service, onSeeDates, ...card }) {
    const { t } = useTranslation('hunter');
    const facts = [
        t(`categories.${service.category}`),
        formatDuration(service.durationHours),
        service.maxPartySize && t('services.upTo', { count: service.maxPartySize }),
    ];
    return (
        <Card {...card}>
            <Stack gap="none">
                <Text variant="cardTitle" heading={3}>
                    {service.title}
                </Text>
                <Text variant="small" color="muted">
                    {facts.filter(Boolean).join(' · ')}
                </Text>
            </Stack>
            <Inclusions service={service} />
            <Row spread wrap>
                <Text variant="amount" color="primary" style={styles.rate}>
                    {formatRate(service.priceCents, service.priceUnit)}
                </Text>
                {onSeeDates && (
                    <Button
                        small
                        variant="secondary"
                        label={t('services.seeDates')}
                        aria-label={t('services.seeDatesFor', { title: service.title })}
                        onPress={() => onSeeDates(service.id)}
                    />
                )}
            </Row>
        </Card>
    );
}

export function ServiceList({ services, onSeeDates }) {
    const { t } = useTranslation('hunter');
    return (
        <Section title={t('services.title')} icon="pricetags-outline">
            {services.length === 0 && <Text color="secondary">{t('services.none')}</Text>}
            {services.map((service) => (
                <ServiceCard key={service.id} service={service} onSeeDates={onSeeDates} />
            ))}
        </Section>
    );
}
