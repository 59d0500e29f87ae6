import { useMutation, useQuery } from '@tanstack/react-query';

import { endSession } from '../stores/session';
import { api } from './client';

/** Never saved, since an old preview could promise a refund that has lapsed. */
export const useDeletionPreview = () =>
    useQuery({
        queryKey: ['bookings', 'deletion'],
        queryFn: () => api.get('/me/deletion'),
        gcTime: 0,
        meta: { persist: false },
    });

export const useDeleteAccount = (onDeleted) =>
    useMutation({ mutationFn: () => api.delete('/me').then(() => endSession()), onSuccess: onDeleted });
