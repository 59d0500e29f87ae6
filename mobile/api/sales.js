import { LINES_AT_ONCE } from '@packstring/rules/sales';
import { useQuery } from '@tanstack/react-query';

import { usePagedQuery } from '../hooks/usePagedQuery';
import { api } from './client';

const LINES = '/pro/sales/lines';

export const useSales = (year) =>
    useQuery({ queryKey: ['bookings', 'sales', year], queryFn: () => api.get('/pro/sales', { params: { year } }) });

export const useSalesLines = (year) =>
    usePagedQuery({ queryKey: ['bookings', 'salesLines', year], path: LINES, params: { year } });

/** Every line of the year, oldest first. */
export async function fetchAllSalesLines(year) {
    const lines = [];
    let cursor;
    do {
        const page = await api.get(LINES, { params: { year, cursor, limit: LINES_AT_ONCE } });
        lines.push(...page.items);
        cursor = page.nextCursor;
    } while (cursor);
    return lines.reverse();
}
