import { accentPalette } from '@packstring/rules/accent';
import { useTranslation } from 'react-i18next';

import { Avatar, Badge, Card, Icon, Photo, PlanBadge, Rating, Row, Section, Stack, Text } from '..';
import { formatCategories } from '../../utils/format';
import { ProviderFacts, ServiceCard } from '../profile';
import { LOGO, styles } from './styles/Showcase.styles';

/** Gold's cover, logo and tagline on its accent colour. Children, such as the Message button, go last. */
export function ShowcaseHeader({ provider, children }) {
    const { t } = useTranslation('hunter');
    const { coverUrl, logoUrl, tagline, accentColor } = provider.showcase;
    const { fill, onFill } = accentPalette(accentColor);
    return (
        <Card flush>
            <Photo url={coverUrl ?? provider.photos[0]} seed={provider.id} style={styles.cover} />
            <Stack gap="xs" style={[styles.band, { backgroundColor: fill }]}>
                <Avatar name={provider.businessName} url={logoUrl} size={LOGO} style={styles.logo} />
                <Text variant="label" color={onFill}>
                    {formatCategories(provider.categories)}
                </Text>
                <Text variant="stepTitle" color={onFill} heading>
                    {provider.businessName}
                </Text>
                {tagline ? <Text color={onFill}>{tagline}</Text> : null}
            </Stack>
            <Stack style={styles.facts}>
                <Row wrap>
                    <Rating value={provider.ratingAvg} count={provider.ratingCount} />
                    <PlanBadge plan="gold" />
                    {provider.isSample && <Badge label={t('profile.sample')} />}
                </Row>
                <ProviderFacts provider={provider} />
                {children}
            </Stack>
        </Card>
    );
}

export function Highlights({ showcase: { highlights, accentColor } }) {
    const { t } = useTranslation('gold');
    const { ink, tint } = accentPalette(accentColor);
    if (highlights.length === 0) return null;
    return (
        <Stack gap="sm" style={[styles.highlights, { backgroundColor: tint }]}>
            <Text variant="label" color={ink} heading>
                {t('highlights')}
            </Text>
            {highlights.map((line) => (
                <Row key={line} align="flex-start">
                    <Icon name="checkmark-circle" color={ink} />
                    <Text variant="strong" style={styles.line}>
                        {line}
                    </Text>
                </Row>
            ))}
        </Stack>
    );
}

export function FeaturedService({ showcase: { featuredServiceId, accentColor }, services }) {
    const { t } = useTranslation('gold');
    const { fill } = accentPalette(accentColor);
    const service = services.find(({ id }) => id === featuredServiceId);
    if (!service) return null;
    return (
        <Section title={t('featured')} icon="star-outline">
            <ServiceCard service={service} edge={fill} />
        </Section>
    );
}
