import { z } from 'zod';

const OWN_UPLOAD = 'Use a photo that you uploaded.';

export const photoUrl = z.string(OWN_UPLOAD).regex(/^\/photos\/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, OWN_UPLOAD);

export const photoQuery = z.object({ size: z.enum(['list', 'full'], 'The size is list or full.').default('full') });
