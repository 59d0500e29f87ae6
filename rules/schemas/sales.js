import { z } from 'zod';

import { LINES_AT_ONCE } from '../sales.js';

const YEAR_HINT = 'Give a year from 1970 to 2999.';

/** `?year=`. Without it, the present year in the provider's zone. */
export const salesYear = z.object({
    year: z.coerce.number(YEAR_HINT).int(YEAR_HINT).min(1970, YEAR_HINT).max(2999, YEAR_HINT).optional(),
});

const LIMIT_HINT = `Give a limit from 1 to ${LINES_AT_ONCE}.`;

export const salesLines = salesYear.extend({
    limit: z.coerce.number(LIMIT_HINT).int(LIMIT_HINT).min(1, LIMIT_HINT).max(LINES_AT_ONCE, LIMIT_HINT).optional(),
});
