import { MINUTE } from '@packstring/rules/durations';
import { barrierFor, countingOwnHolds } from '@packstring/rules/selection';

import { useHolds } from '../api/bookings';
import { useServerNow } from './useServerNow';

/** Gives each slot its `barrier`: why this hunter's party cannot choose it now, or null. */
export function useJudgedSlots(slots, service, quantity) {
    const holds = useHolds();
    const now = useServerNow(MINUTE);
    return slots
        .map((slot) => countingOwnHolds(slot, holds))
        .map((slot) => ({ ...slot, barrier: barrierFor({ service, slot, quantity }, now) }));
}
