import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePagedQuery } from '../hooks/usePagedQuery';
import { BillingService } from './BillingService';
import { api } from './client';
import { invalidate, queryClient } from './queryClient';

const HOLDS = ['bookings', 'holds'];
const detailKey = (bookingId) => ['bookings', 'detail', bookingId];

/** One booking, for either side. With no id it waits. */
export const useBooking = (bookingId) =>
    useQuery({
        queryKey: detailKey(bookingId),
        queryFn: () => api.get(`/bookings/${bookingId}`),
        enabled: Boolean(bookingId),
        staleTime: 0,
    });

/** Lists hold whole bookings, so each one's detail can open at once, and with no signal. */
function useSavedDetails({ data, dataUpdatedAt: updatedAt }) {
    useEffect(() => {
        for (const booking of data?.items ?? []) {
            const savedAt = queryClient.getQueryState(detailKey(booking.id))?.dataUpdatedAt ?? 0;
            if (savedAt < updatedAt) queryClient.setQueryData(detailKey(booking.id), booking, { updatedAt });
        }
    }, [data, updatedAt]);
}

/** `when` is `upcoming` or `past`. A provider passes `/pro/bookings`, which also has `incoming`. */
export function useBookingList(when, path = '/bookings') {
    const list = usePagedQuery({ queryKey: ['bookings', 'list', path, when], path, params: { when } });
    useSavedDetails(list);
    return list;
}

/** The hunter's unpaid holds, as the server last listed them. */
export function useHolds() {
    const holds = useQuery({ queryKey: HOLDS, queryFn: () => api.get('/bookings', { params: { when: 'unpaid' } }) });
    useSavedDetails(holds);
    return holds.data?.items ?? [];
}

/** Shows the server's answer at once, ahead of the refetch. */
export function keepBooking(booking) {
    queryClient.setQueryData(detailKey(booking.id), booking);
    if (booking.side !== 'hunter') return;
    queryClient.setQueryData(HOLDS, (holds) => {
        const others = holds?.items.filter(({ id }) => id !== booking.id) ?? [];
        return { items: booking.status === 'held' ? [booking, ...others] : others, nextCursor: null };
    });
}

export const refreshBookings = () => void invalidate('bookings', 'calendar');

export const usePlaceHold = () =>
    useMutation({
        mutationFn: (order) => api.post('/bookings', order),
        onSuccess: keepBooking,
        // A refusal may come from a new price or plan.
        onError: () => void invalidate('profile'),
        onSettled: refreshBookings,
    });

export const usePay = () =>
    useMutation({
        mutationFn: (bookingId) => BillingService.payForBooking(bookingId),
        onSuccess: ({ booking }) => booking && keepBooking(booking),
        onSettled: refreshBookings,
    });

/** Takes `bookingId` with the fields of a cancellation. */
export const useCancelBooking = () =>
    useMutation({
        mutationFn: ({ bookingId, ...cancellation }) => api.post(`/bookings/${bookingId}/cancel`, cancellation),
        onSuccess: keepBooking,
        onSettled: refreshBookings,
    });
