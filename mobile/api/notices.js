import { useMutation } from '@tanstack/react-query';

import { usePagedQuery } from '../hooks/usePagedQuery';
import { api } from './client';
import { invalidate } from './queryClient';

export const useNotices = () => usePagedQuery({ queryKey: ['notices', 'list'], path: '/notices' });

export const useMarkNoticesRead = () =>
    useMutation({
        mutationFn: (which) => api.post('/notices/read', which),
        onSuccess: () => invalidate('notices'),
    });
