import { usePagedQuery } from '../hooks/usePagedQuery';

/** `when` is incoming, upcoming or past. */
export const useProBookings = (when) =>
    usePagedQuery({ queryKey: ['bookings', 'pro', when], path: '/pro/bookings', params: { when } });
