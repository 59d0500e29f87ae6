import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBookingList } from '../../api/bookings';
import { EmptyState, PagedList, Screen, Segmented } from '../../components';
import { BookingCard, FinishPaying } from '../../components/booking';

export default function MyBookings({ navigation }) {
    const { t } = useTranslation('hunter');
    const [when, setWhen] = useState('upcoming');
    const bookings = useBookingList(when);
    const options = ['upcoming', 'past'].map((value) => ({ value, label: t(`list.${value}.label`) }));
    return (
        <Screen title={t('list.title')} scroll={false}>
            <PagedList
                query={bookings}
                header={
                    <>
                        <FinishPaying />
                        <Segmented label={t('list.title')} options={options} value={when} onChange={setWhen} />
                    </>
                }
                empty={
                    <EmptyState
                        icon={when === 'past' ? 'time-outline' : 'calendar-outline'}
                        title={t(`list.${when}.empty`)}
                        hint={t(`list.${when}.hint`)}
                        action={{ label: t('findProviders'), onPress: () => navigation.navigate('Explore') }}
                    />
                }
                renderItem={({ item }) => (
                    <BookingCard
                        booking={item}
                        onPress={() => navigation.navigate('BookingDetail', { bookingId: item.id })}
                    />
                )}
            />
        </Screen>
    );
}
