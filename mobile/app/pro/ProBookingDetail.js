import { useTranslation } from 'react-i18next';

import { useBooking } from '../../api/bookings';
import { QueryState, Screen } from '../../components';
import { HunterBooking } from '../../components/booking/HunterBooking';
import { SellerBooking } from '../../components/selling/SellerBooking';

const VIEWS = { provider: SellerBooking, hunter: HunterBooking };

export default function ProBookingDetail({ route }) {
    const { t } = useTranslation('season');
    const query = useBooking(route.params.bookingId);
    const Booking = VIEWS[query.data?.side];
    return (
        <Screen title={t('detail.title')} onRefresh={query.refetch}>
            <QueryState query={query}>{(booking) => <Booking key={booking.id} booking={booking} />}</QueryState>
        </Screen>
    );
}
