import { z } from 'zod';

export const PAGE_SIZE = 20;

const BAD_CURSOR = 'This cursor did not come from this list. Start again without it.';

const position = z.int(BAD_CURSOR).min(-1e14, BAD_CURSOR).max(1e14, BAD_CURSOR);

/** `?cursor=`, read as the `length` whole numbers (sequence numbers, times in ms) that mark a place in a list. */
export const cursorOf = (length) =>
    z
        .string(BAD_CURSOR)
        .regex(/^-?\d{1,15}(_-?\d{1,15}){0,3}$/, BAD_CURSOR)
        .transform((cursor) => cursor.split('_').map(Number))
        .pipe(z.array(position).length(length, BAD_CURSOR))
        .optional();

/** Fetch `size + 1` rows: the extra one tells whether the list goes on. */
export function toPage(rows, { placeOf, present = (row) => row, size = PAGE_SIZE }) {
    const shown = rows.slice(0, size);
    return {
        items: shown.map((row) => present(row)),
        nextCursor: rows.length > size ? placeOf(shown.at(-1)).map(Number).join('_') : null,
    };
}
