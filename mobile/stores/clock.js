import { SECOND } from '@packstring/rules/durations';
import { create } from 'zustand';

/** How far the server's clock is ahead of the device's. Deadlines are the server's, and a phone may be set wrong. */
export const useClock = create(() => ({ offset: 0 }));

export const serverNow = () => new Date(Date.now() + useClock.getState().offset);

export function setServerTime(time) {
    // Smaller differences are the network's jitter, and would make a countdown stutter.
    if (Math.abs(time - serverNow()) > SECOND) useClock.setState({ offset: time - Date.now() });
}
