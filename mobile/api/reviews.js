import { useMutation, useQuery } from '@tanstack/react-query';

import { usePagedQuery } from '../hooks/usePagedQuery';
import { api } from './client';
import { invalidate, queryClient } from './queryClient';

const reviewKey = (bookingId) => ['bookings', 'review', bookingId];

export const useProviderReviews = (providerId) =>
    usePagedQuery({ queryKey: ['profile', 'reviews', providerId], path: `/providers/${providerId}/reviews` });

/** Its data is null while the booking has no review. */
export const useBookingReview = (bookingId) =>
    useQuery({
        queryKey: reviewKey(bookingId),
        queryFn: () =>
            api.get(`/bookings/${bookingId}/review`).catch((error) => {
                if (error.status !== 404) throw error;
                return null;
            }),
    });

export const useLeaveReview = (bookingId) =>
    useMutation({
        mutationFn: (review) => api.post(`/bookings/${bookingId}/review`, review),
        onSuccess(review) {
            queryClient.setQueryData(reviewKey(bookingId), review);
            invalidate('profile');
        },
    });
