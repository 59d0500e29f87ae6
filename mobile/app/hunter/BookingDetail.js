import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooking } from '../../api/bookings';
import { QueryState, Screen } from '../../components';
import { HunterBooking } from '../../components/booking/HunterBooking';

export default function BookingDetail({ navigation, route }) {
    const { t } = useTranslation('hunter');
    const { bookingId } = route.params;
    const query = useBooking(bookingId);
    const isSelling = query.data?.side === 'provider';
    useEffect(() => {
        if (isSelling) navigation.replace('ProBookingDetail', { bookingId });
    }, [isSelling, navigation, bookingId]);

    return (
        <Screen title={t('detail.title')} photo={query.data?.photoUrl} onRefresh={query.refetch}>
            <QueryState query={query}>
                {(booking) => !isSelling && <HunterBooking key={booking.id} booking={booking} />}
            </QueryState>
        </Screen>
    );
}
