import { checkRate, sortForRangeAction } from '@packstring/rules/blocks';

import { changeOwnCalendar, checkSellsInApp, ownService } from './ownCalendar.js';
import { ownerViews, rowsInRange } from './queries.js';

const setClosed = (closed) => (tx, ids) =>
    tx.rows('UPDATE slots SET closed = $2, closed_by_gold = false WHERE id = ANY ($1)', [ids, closed]);

const WRITES = {
    reprice: (tx, ids, { rateCents }) =>
        tx.rows('UPDATE slots SET rate_cents = $2 WHERE id = ANY ($1)', [ids, rateCents]),
    close: setClosed(true),
    reopen: setClosed(false),
    delete: (tx, ids) => tx.rows('DELETE FROM slots WHERE id = ANY ($1)', [ids]),
};

/** Reprices, closes, reopens or deletes the blocks that overlap some dates, and reports those it left alone. */
export const changeRange = (ctx, user, change) =>
    changeOwnCalendar(ctx, user, async (tx, provider, now) => {
        const service = change.serviceId && (await ownService(tx, provider, change.serviceId));
        if (change.action === 'reprice') checkRate(service.priceUnit, change.rateCents);
        if (change.action === 'reopen') checkSellsInApp(provider);

        const slots = ownerViews(await rowsInRange(tx, provider, now, change), provider);
        const { changing, leftAlone } = sortForRangeAction(slots, change, now);
        const ids = changing.map(({ id }) => id);
        await WRITES[change.action](tx, ids, change);
        return { changed: ids.length, leftAlone };
    });
