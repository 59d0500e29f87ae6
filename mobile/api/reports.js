import { useMutation } from '@tanstack/react-query';

import { api } from './client';

const COLLECTIONS = { thread: 'conversations', profile: 'providers', booking: 'bookings' };

export const useFileReport = (kind, id) =>
    useMutation({ mutationFn: (report) => api.post(`/${COLLECTIONS[kind]}/${id}/report`, report) });
