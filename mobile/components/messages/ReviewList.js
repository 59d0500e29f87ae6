import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProviderReviews } from '../../api/reviews';
import { Button, Card, QueryState, Rating, Section, SkeletonCards, Text } from '..';
import { Review } from './Review';

const SHOWN_AT_FIRST = 3;

/** A profile's reviews, newest first, as a section of a scrolling Screen. */
export function ReviewList({ providerId, ratingAvg, ratingCount }) {
    const { t } = useTranslation('messages');
    const reviews = useProviderReviews(providerId);
    const [expanded, setExpanded] = useState(false);
    const showMore = () => (expanded ? reviews.fetchNextPage() : setExpanded(true));

    return (
        <Section
            title={t('reviews.title')}
            icon="star-outline"
            action={ratingCount > 0 && <Rating value={ratingAvg} count={ratingCount} />}
        >
            <QueryState query={reviews} skeleton={<SkeletonCards count={1} />}>
                {({ items }) => (
                    <>
                        {items.length === 0 && <Text color="secondary">{t('reviews.none')}</Text>}
                        {(expanded ? items : items.slice(0, SHOWN_AT_FIRST)).map((review) => (
                            <Card key={review.id}>
                                <Review review={review} />
                            </Card>
                        ))}
                        {(expanded ? reviews.hasNextPage : items.length > SHOWN_AT_FIRST) && (
                            <Button
                                label={t('reviews.more')}
                                variant="link"
                                needsSignal={expanded}
                                loading={reviews.isFetchingNextPage}
                                onPress={showMore}
                            />
                        )}
                    </>
                )}
            </QueryState>
        </Section>
    );
}
