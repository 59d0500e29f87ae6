import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { keepBooking, refreshBookings, useBookingList } from './bookings';
import { api } from './client';

/** `when` is incoming, upcoming or past. */
export const useProBookings = (when) => useBookingList(when, '/pro/bookings');

/** Takes a paid booking off the incoming list. After a failure it stays there, until it is next opened. */
export function useMarkOpened({ id, paidAt, openedAt }) {
    const isNew = Boolean(paidAt) && !openedAt;
    const { mutate } = useMutation({
        mutationFn: (bookingId) => api.post(`/pro/bookings/${bookingId}/open`, {}),
        onSuccess: refreshBookings,
    });
    useEffect(() => {
        if (isNew) mutate(id);
    }, [id, isNew, mutate]);
}

/** `action` is `complete` or `refund`. */
export const useBookingStep = (bookingId, action) =>
    useMutation({
        mutationFn: () => api.post(`/bookings/${bookingId}/${action}`, {}),
        onSuccess: keepBooking,
        onSettled: refreshBookings,
    });

export const useCancelDay = () =>
    useMutation({ mutationFn: (day) => api.post('/pro/cancel-day', day), onSettled: refreshBookings });
