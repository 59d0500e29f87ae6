import { useQuery } from '@tanstack/react-query';

import { api } from './client';

export const useSales = (year) =>
    useQuery({ queryKey: ['bookings', 'sales', year], queryFn: () => api.get('/pro/sales', { params: { year } }) });
