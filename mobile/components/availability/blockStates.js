import { addDays } from '@packstring/rules/localTime';

import { rangeOfSlot } from '../../utils/calendarDates';

export const LOCK_ICON = 'lock-closed';

export const STATE_TONES = {
    open: 'good',
    part: 'waiting',
    full: 'info',
    closed: 'danger',
    busy: 'neutral',
    paused: 'neutral',
    past: 'neutral',
};

const STATE_BY_OBSTACLE = { resource_taken: 'busy', service_paused: 'paused' };

export const placesTaken = (slot) => slot.booked + slot.soldElsewhere;

export function stateOfBlock(slot) {
    if (slot.available) return placesTaken(slot) > 0 ? 'part' : 'open';
    return STATE_BY_OBSTACLE[slot.obstacle] ?? slot.obstacle;
}

export const isMultiDay = ({ startLocal, endLocal }) =>
    endLocal > addDays(startLocal.slice(0, 10), 1) + startLocal.slice(10);

/** Every block that touches the date. */
export const blocksOn = (slots, date) =>
    slots.filter(({ startLocal, endLocal }) => startLocal.slice(0, 10) <= date && endLocal > `${date}T00:00`);

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** What the month shows of a date, or null. A night counts on the evening that it starts, and a camp on all its days. */
export function summariseDay(slots, date) {
    const blocks = blocksOn(slots, date).filter((slot) => slot.startLocal.startsWith(date) || isMultiDay(slot));
    if (blocks.length === 0) return null;
    const states = blocks.map(stateOfBlock);
    const taken = sum(blocks.map(placesTaken));
    const left = sum(blocks.filter((slot) => slot.available).map((slot) => slot.remaining));
    const whileSelling = taken > 0 ? 'part' : 'open';
    const camp = blocks.findLast(isMultiDay);
    return {
        state: left > 0 ? whileSelling : Object.keys(STATE_TONES).find((state) => states.includes(state)),
        taken,
        left,
        locked: blocks.some((slot) => slot.locked),
        campDates: camp && rangeOfSlot(camp),
    };
}
