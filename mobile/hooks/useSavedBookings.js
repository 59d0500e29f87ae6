import { useEffect } from 'react';

import { useBookingList } from '../api/bookings';

/** Keeps every upcoming booking, with its meeting instructions, on the device before the signal is lost. */
export function useSavedBookings() {
    const { hasNextPage, isFetching, isError, fetchNextPage, dataUpdatedAt } = useBookingList('upcoming');
    useEffect(() => {
        if (hasNextPage && !isFetching && !isError) fetchNextPage({ cancelRefetch: false });
    }, [hasNextPage, isFetching, isError, fetchNextPage, dataUpdatedAt]);
}
