import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBookingReview } from '../../api/reviews';
import { Button, Card, NoticeBox, QueryState, SkeletonCards, Text } from '..';
import { Review } from './Review';
import { ReviewSheet } from './ReviewSheet';

function Invitation({ bookingId }) {
    const { t } = useTranslation('messages');
    const [open, setOpen] = useState(false);
    return (
        <Card>
            <Text variant="cardTitle" heading>
                {t('reviews.invitation')}
            </Text>
            <Text color="secondary">{t('reviews.invitationHint')}</Text>
            <Button label={t('reviews.leave')} icon="star-outline" onPress={() => setOpen(true)} />
            {open && <ReviewSheet bookingId={bookingId} onClose={() => setOpen(false)} />}
        </Card>
    );
}

function CompletedBookingReview({ bookingId, readOnly }) {
    const { t } = useTranslation('messages');
    const query = useBookingReview(bookingId);
    return (
        <QueryState query={query} skeleton={<SkeletonCards count={1} />}>
            {(review) =>
                review ? (
                    <Card>
                        <Text variant="label" color="secondary" heading>
                            {t(readOnly ? 'reviews.theirs' : 'reviews.yours')}
                        </Text>
                        <Review review={review} />
                        {review.hidden && <NoticeBox tone="waiting" message={t('reviews.hidden')} />}
                    </Card>
                ) : (
                    !readOnly && <Invitation bookingId={bookingId} />
                )
            }
        </QueryState>
    );
}

/** Once a booking has been completed: its review, or the way to leave one. The provider's side passes `readOnly`. */
export function ReviewCard({ booking, readOnly }) {
    if (!booking.completedAt) return null;
    return <CompletedBookingReview bookingId={booking.id} readOnly={readOnly} />;
}
