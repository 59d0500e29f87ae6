import { z } from 'zod';

import { LIMITS } from '../limits.js';
import { text } from './fields.js';

export const RATINGS = [1, 2, 3, 4, 5];

export const newReview = z.object({
    rating: z.literal(RATINGS, 'Choose from 1 to 5 stars.'),
    text: text(LIMITS.noteLength).nullish(),
});
