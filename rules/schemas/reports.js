import { z } from 'zod';

import { LIMITS } from '../limits.js';
import { text } from './fields.js';

/** What can be reported, and why. A report on a booking is a dispute. */
export const REPORT_REASONS = {
    thread: ['spam', 'abuse', 'scam', 'illegal', 'other'],
    profile: ['misleading', 'unlicensed', 'scam', 'illegal', 'other'],
    booking: ['no_show', 'not_as_described', 'payment', 'unsafe', 'other'],
};

const reportWith = (reasons) =>
    z
        .object({
            reason: z.enum(reasons, 'Choose one of the listed reasons.'),
            details: text(LIMITS.noteLength).nullish(),
        })
        .refine(({ reason, details }) => reason !== 'other' || details, {
            path: ['details'],
            error: 'Say what happened.',
        });

export const newReport = Object.fromEntries(
    Object.entries(REPORT_REASONS).map(([kind, reasons]) => [kind, reportWith(reasons)]),
);
