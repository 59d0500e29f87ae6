import { LIMITS } from '@packstring/rules/limits';
import { addDays, LOCAL_TIME } from '@packstring/rules/localTime';
import { isPricedByQuantity } from '@packstring/rules/pricing';
import moment from 'moment';

/** A first draft of a block, from what the service says. For items the duration is a turnaround, not opening hours. */
export function suggestBlock({ priceUnit, durationHours, maxPartySize }, date) {
    const capacity = (isPricedByQuantity(priceUnit) && maxPartySize) || 1;
    if (priceUnit === 'item') return { startLocal: `${date}T08:00`, endLocal: `${date}T17:00`, capacity };

    const startLocal = `${date}T06:00`;
    if (durationHours < 24) {
        return {
            startLocal,
            endLocal: moment.utc(startLocal).add(durationHours, 'hours').format(LOCAL_TIME),
            capacity,
        };
    }
    const days = priceUnit === 'day' ? 1 : Math.min(Math.ceil(durationHours / 24), LIMITS.blockDays);
    return { startLocal, endLocal: `${addDays(date, days - 1)}T18:00`, capacity };
}
