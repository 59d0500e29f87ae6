// A block is a slot as its provider enters it: local times, which a season repeats by local date.
import { DAY } from './durations.js';
import { LIMITS } from './limits.js';
import { toInstant, toLocalDate } from './localTime.js';
import { invalid } from './refusal.js';
import { priceProblem } from './services.js';

// Read as UTC, local times have days of equal length, so plain arithmetic keeps the time of day.
const onWallClock = (local) => Date.parse(`${local}Z`);
const daysLater = (local, days) => new Date(onWallClock(local) + days * DAY).toISOString().slice(0, 16);

/** Monday is 1 and Sunday is 7. */
const weekdayOf = (local) => new Date(local.slice(0, 10)).getUTCDay() || 7;

/** Every block of a season in order, the skipped ones too. With neither weekdays nor a step, it repeats daily. */
export function* occurrences({ startLocal, endLocal, repeat }) {
    const { weekdays, everyDays, until } = repeat ?? { until: startLocal.slice(0, 10) };
    for (let days = 0; ; days += everyDays ?? 1) {
        const start = daysLater(startLocal, days);
        const date = start.slice(0, 10);
        if (date > until) return;
        if (!weekdays || weekdays.includes(weekdayOf(date))) {
            yield { date, startLocal: start, endLocal: daysLater(endLocal, days) };
        }
    }
}

const lastDateOnSale = (today) => `${Number(today.slice(0, 4)) + LIMITS.yearsAhead}${today.slice(4)}`;
const TOO_FAR_AHEAD = `Dates can be at most ${LIMITS.yearsAhead} years ahead.`;

/** The instants of one block, or a refusal. `terms` is `{priceUnit, timeZone, now}`. */
export function timeBlock({ startLocal, endLocal }, { priceUnit, timeZone, now }) {
    const date = startLocal.slice(0, 10);
    const length = onWallClock(endLocal) - onWallClock(startLocal);
    if (length <= 0) throw invalid('endLocal', 'A block must end after it starts.');
    if (priceUnit === 'day' && length > DAY) {
        throw invalid('endLocal', 'A block priced per day lasts at most a day. Repeat it to cover more days.');
    }
    if (length > LIMITS.blockDays * DAY) throw invalid('endLocal', `A block lasts at most ${LIMITS.blockDays} days.`);
    if (date > lastDateOnSale(toLocalDate(now, timeZone))) throw invalid('startLocal', TOO_FAR_AHEAD);

    const start = toInstant(startLocal, timeZone);
    const end = toInstant(endLocal, timeZone);
    if (end <= start) throw invalid('endLocal', `The clocks go forward on ${date}, which leaves that block no time.`);
    if (end <= now) throw invalid('endLocal', `A block must end in the future, and the one on ${date} is over.`);
    return { start, end };
}

/** The `{start, end}` of each block that a request makes, or a refusal. */
export function timeSeason(request, terms) {
    if (request.repeat?.until > lastDateOnSale(toLocalDate(terms.now, terms.timeZone))) {
        throw invalid('repeat.until', TOO_FAR_AHEAD);
    }
    const skipped = new Set(request.repeat?.skip);
    const blocks = [];
    for (const block of occurrences(request)) {
        if (skipped.has(block.date)) continue;
        if (blocks.length === LIMITS.blocksPerRequest) {
            throw invalid('repeat.until', `Add at most ${LIMITS.blocksPerRequest} blocks at once. End sooner.`);
        }
        blocks.push(timeBlock(block, terms));
    }
    if (blocks.length === 0) throw invalid('repeat.until', 'No date is left between the first block and the last day.');
    return blocks;
}

export function checkRate(priceUnit, rateCents) {
    const problem = rateCents && priceProblem({ priceUnit, priceCents: rateCents });
    if (problem) throw invalid('rateCents', problem);
}

// Deleting a block with places sold elsewhere would put its guide or aircraft back on sale unnoticed.
const RANGE_ACTIONS = {
    reprice: { wants: (slot, { rateCents }) => slot.rateCents !== rateCents, spares: (slot) => slot.locked },
    close: { wants: (slot) => !slot.closed || slot.closedByGold, spares: () => false },
    reopen: { wants: (slot) => slot.closed, spares: () => false },
    delete: { wants: () => true, spares: (slot) => slot.locked || slot.soldElsewhere > 0 },
};

export const RANGE_ACTION_NAMES = Object.keys(RANGE_ACTIONS);

/** Which of a range's slots an action changes, and which it has to leave alone. Ended slots are history. */
export function sortForRangeAction(slots, change, now) {
    const { wants, spares } = RANGE_ACTIONS[change.action];
    const wanted = slots.filter((slot) => new Date(slot.end) > now && wants(slot, change));
    return { changing: wanted.filter((slot) => !spares(slot)), leftAlone: wanted.filter(spares) };
}
