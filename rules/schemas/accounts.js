import { z } from 'zod';

import { LIMITS } from '../limits.js';
import { text } from './fields.js';

const email = text(254).toLowerCase().regex(z.regexes.html5Email, 'Enter an e-mail address, such as name@example.com.');

const code = z
    .string('Enter the six-digit code.')
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'Enter the six-digit code.');

export const codeRequest = z.object({ email });

export const codeEntry = z.object({ email, code });

export const accountChanges = z.object({
    displayName: text(LIMITS.nameLength).min(1, 'Enter your name.').optional(),
    roles: z
        .array(z.enum(['hunter', 'pro'], 'A role is hunter or pro.'))
        .min(1, 'Choose a role.')
        .max(2)
        .optional(),
});
