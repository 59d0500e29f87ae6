import { useMutation, useQuery } from '@tanstack/react-query';

import { toastError } from '../stores/overlays';
import { saveCalendarFile } from '../utils/calendarFile';
import { refreshBookings } from './bookings';
import { api } from './client';
import { queryClient } from './queryClient';

const FEED = ['feed'];

/** `data` is the open proposal to move this booking, or null. */
export const useProposal = ({ id }) =>
    useQuery({
        queryKey: ['bookings', 'move', id],
        queryFn: () => api.get(`/bookings/${id}/move`),
        select: ({ proposal }) => proposal,
        staleTime: 0,
    });

/** `step` is `/accept` or `/decline`. Without one, it proposes. */
export const useMoveStep = ({ id }, step = '') =>
    useMutation({
        mutationFn: (body) => api.post(`/bookings/${id}/move${step}`, body),
        onSuccess: (answer) => queryClient.setQueryData(['bookings', 'move', id], answer),
        onError: (error) => toastError(error),
        onSettled: refreshBookings,
    });

export const useAddToCalendar = ({ id, reference }) =>
    useMutation({
        mutationFn: async () => saveCalendarFile(`${reference}.ics`, await api.get(`/bookings/${id}/calendar.ics`)),
        onError: (error) => toastError(error),
    });

/** The address is a secret, so it stays out of the offline cache. */
export const useFeed = () =>
    useQuery({ queryKey: FEED, queryFn: () => api.get('/pro/feed'), meta: { persist: false } });

export const useSwitchFeed = () =>
    useMutation({
        mutationFn: (isOn) => (isOn ? api.post('/pro/feed', {}) : api.delete('/pro/feed')),
        onSuccess: (feed) => queryClient.setQueryData(FEED, feed),
        onError: (error) => toastError(error),
    });
