import { formatCents } from '@packstring/rules/money';
import { useTranslation } from 'react-i18next';

import { useMarkOpened } from '../../api/proBookings';
import { useBookingStatus } from '../../hooks/useBookingStatus';
import { NoticeBox } from '..';
import { BookingFacts, BookingHeader, BookingReceipt, History } from '../booking';
import { MessageButton, ReviewCard } from '../messages';
import { BookingSchedule } from '../schedule/BookingSchedule';
import { SellerActions } from './SellerActions';
import { Takings } from './Takings';

const NOTICE_TONES = { held: 'waiting', failed: 'neutral', canceled: 'neutral', owed: 'waiting', sent: 'refunded' };

/** All of a booking, as its provider sees it. */
export function SellerBooking({ booking }) {
    const { t } = useTranslation('season');
    const { status, now, timeLeft } = useBookingStatus(booking);
    useMarkOpened(booking);
    const standing = status === 'refunded' ? booking.refundState : status;
    const amount = formatCents(booking.subtotalCents);
    return (
        <>
            {standing in NOTICE_TONES && (
                <NoticeBox tone={NOTICE_TONES[standing]} message={t(`detail.${standing}`, { amount, timeLeft })} />
            )}
            <BookingHeader booking={booking} />
            <BookingSchedule booking={booking} />
            <ReviewCard booking={booking} readOnly />
            <BookingFacts booking={booking}>{booking.paidAt && <MessageButton bookingId={booking.id} />}</BookingFacts>
            <BookingReceipt booking={booking}>
                <Takings booking={booking} />
            </BookingReceipt>
            <History booking={booking} />
            {booking.paidAt && <SellerActions booking={booking} now={now} />}
        </>
    );
}
