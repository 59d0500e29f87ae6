import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useBooking } from '../../api/bookings';
import { providerQuery } from '../../api/storefront';
import { EmptyState, QueryState, Screen } from '../../components';
import { MoveForm } from '../../components/schedule/MoveForm';

export default function MoveBooking({ route }) {
    const { t } = useTranslation('moves');
    const query = useBooking(route.params.bookingId);
    const booking = query.data;
    const isMovable = booking?.status === 'confirmed';
    const provider = useQuery({ ...providerQuery(booking?.providerId), enabled: isMovable });
    const service = provider.data?.services.find(({ id }) => id === booking.serviceId);
    if (isMovable && service) return <MoveForm booking={booking} service={service} />;
    return (
        <Screen compact title={t('title')}>
            <QueryState query={isMovable ? provider : query}>
                {() => <EmptyState icon="calendar-clear-outline" title={t(isMovable ? 'offSale' : 'notMovable')} />}
            </QueryState>
        </Screen>
    );
}
