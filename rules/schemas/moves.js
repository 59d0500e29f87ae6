import { z } from 'zod';

import { slotIds } from './bookings.js';
import { id } from './fields.js';

export const moveProposal = z.object({ slotIds });

export const moveAnswer = z.object({ proposalId: id });
