import { useTranslation } from 'react-i18next';

import { formatDate } from '../../utils/format';
import { Avatar, Rating, Row, Stack, Text } from '..';

export function Review({ review: { authorName, serviceTitle, rating, text, createdAt } }) {
    const { t } = useTranslation('messages');
    const author = authorName || t('unnamed');
    return (
        <Stack gap="sm">
            <Row gap="md">
                <Avatar name={author} size={40} />
                <Stack gap="none" fill>
                    <Text variant="strong" numberOfLines={1}>
                        {author}
                    </Text>
                    <Text variant="small" color="muted" numberOfLines={1}>
                        {serviceTitle}
                    </Text>
                </Stack>
            </Row>
            <Row>
                <Rating value={rating} />
                <Text variant="caption" color="muted">
                    {formatDate(createdAt)}
                </Text>
            </Row>
            {text ? <Text color="secondary">{text}</Text> : null}
        </Stack>
    );
}
