import { SECOND } from '@packstring/rules/durations';
import { useEffect, useState } from 'react';

import { serverNow, useClock } from '../stores/clock';

/** The server's time as a Date, renewed every `interval` milliseconds. */
export function useServerNow(interval = SECOND) {
    const [now, setNow] = useState(serverNow);
    useEffect(() => {
        const tick = () => setNow(serverNow());
        const timer = setInterval(tick, interval);
        const unsubscribe = useClock.subscribe(tick);
        return () => {
            clearInterval(timer);
            unsubscribe();
        };
    }, [interval]);
    return now;
}
