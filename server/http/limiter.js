import { hash } from 'node:crypto';

import { after } from '@packstring/rules/durations';
import { tooFast } from '@packstring/rules/refusal';
import { LRUCache } from 'lru-cache';

/**
 * Allows each caller `limit` uses a window, over all servers together. A server draws uses from the shared count
 * in batches of a fiftieth of the limit, so that most requests cost no round trip.
 */
export function createLimiter({ db, clock }, { name, limit, windowMs, message }) {
    const batch = Math.ceil(limit / 50);
    const allowances = new LRUCache({ max: 20_000 });

    async function draw(caller, now) {
        const { used, endsAt } = await db.row(
            `INSERT INTO rate_windows AS open (key, ends_at, used) VALUES ($1, $3, $4)
             ON CONFLICT (key) DO UPDATE SET
                used = CASE WHEN open.ends_at > $2 AND open.ends_at < $5 THEN open.used + $4 ELSE $4 END,
                ends_at = CASE WHEN open.ends_at > $2 AND open.ends_at < $5 THEN open.ends_at ELSE $3 END
             RETURNING used, ends_at`,
            [hash('sha256', `${name} ${caller}`), now, after(now, windowMs), batch, after(now, 2 * windowMs)],
        );
        return { left: Math.min(batch, limit - used + batch), isLast: used >= limit, drawnAt: now, endsAt };
    }

    return async function spend(caller) {
        for (;;) {
            const drawing = allowances.get(caller);
            const allowance = await drawing;
            const now = clock.now();
            if (allowance?.drawnAt <= now && now < allowance.endsAt) {
                if (allowance.left-- > 0) return;
                if (allowance.isLast) throw tooFast('rate_limited', message, allowance.endsAt);
            }
            // Of the requests that ran out together, only the first draws again.
            if (allowances.get(caller) !== drawing) continue;
            const next = draw(caller, now);
            allowances.set(caller, next);
            next.catch(() => allowances.delete(caller));
        }
    };
}

export async function forgetEndedWindows({ db }, now) {
    await db.rows('DELETE FROM rate_windows WHERE ends_at <= $1', [now]);
}
