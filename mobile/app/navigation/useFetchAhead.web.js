import { SECOND } from '@packstring/rules/durations';
import { useEffect } from 'react';

import { FETCHED_AHEAD } from './screens';

const AFTER_FIRST_SCREEN = 2 * SECOND;

async function fetchAhead() {
    for (const { component } of FETCHED_AHEAD) await component.preload();
    // Browsers offer service workers only over HTTPS and on localhost.
    if (!__DEV__) await navigator.serviceWorker?.register('/sw.js');
}

/** Once the first screen has had the connection to itself, gets what the app needs to work with no signal. */
export function useFetchAhead() {
    useEffect(() => {
        // Whatever fails here is fetched again when it is needed.
        const timer = setTimeout(() => fetchAhead().catch(() => {}), AFTER_FIRST_SCREEN);
        return () => clearTimeout(timer);
    }, []);
}
