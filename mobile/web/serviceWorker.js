/* global APP_FILES */
import { clientsClaim } from 'workbox-core';
import { addRoute, precache, PrecacheFallbackPlugin } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

clientsClaim();
precache(APP_FILES);

// The page itself comes from the server whenever that answers, so a new release shows at the next load.
const page = new NetworkOnly({
    networkTimeoutSeconds: 4,
    plugins: [new PrecacheFallbackPlugin({ fallbackURL: '/index.html' })],
});
registerRoute(new NavigationRoute(page, { allowlist: [/^\/(app\b|\?|$)/] }));
addRoute();
