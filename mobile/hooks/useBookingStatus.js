import { statusAt } from '@packstring/rules/bookingStates';
import { MINUTE, SECOND } from '@packstring/rules/durations';
import { useEffect } from 'react';

import { refreshBookings } from '../api/bookings';
import { useServerNow } from './useServerNow';

/** The booking's `status` at `now` on the server's clock, and for a hold the `timeLeft` as `9:41`. */
export function useBookingStatus(booking) {
    const now = useServerNow(booking.status === 'held' ? SECOND : MINUTE);
    const status = statusAt(booking, now);
    const hasRunOut = status !== booking.status;
    useEffect(() => {
        if (hasRunOut) refreshBookings();
    }, [hasRunOut]);

    const seconds = Math.max(0, Math.round((new Date(booking.holdExpiresAt) - now) / SECOND));
    return { now, status, timeLeft: `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}` };
}
