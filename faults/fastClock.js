// Preloaded into the servers of the fault run, so that holds expire and plans fall due while it lasts.
import { systemClock } from '../server/context.js';

const { origin, startedAt, speed } = JSON.parse(process.env.FAULT_CLOCK);

systemClock.now = () => new Date(origin + (Date.now() - startedAt) * speed);
