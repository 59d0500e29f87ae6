import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** With `count`, an average: ★ 4.8 (12). Without, one review's five stars. */
export function Rating({ value, count }) {
    const { t } = useTranslation();
    if (count === 0)
        return (
            <Text variant="small" color="muted">
                {t('rating.none')}
            </Text>
        );
    if (count === undefined) {
        return (
            <Row gap="none" accessible role="img" aria-label={t('rating.stars', { rating: value })}>
                {[1, 2, 3, 4, 5].map((star) => (
                    <Icon key={star} name={star <= value ? 'star' : 'star-outline'} size={16} color="star" />
                ))}
            </Row>
        );
    }
    const rating = value.toFixed(1);
    return (
        <Row gap="xs" accessible role="img" aria-label={t('rating.summary', { rating, count })}>
            <Icon name="star" size={15} color="star" />
            <Text variant="strong">{rating}</Text>
            <Text variant="small" color="muted">
                ({count})
            </Text>
        </Row>
    );
}
