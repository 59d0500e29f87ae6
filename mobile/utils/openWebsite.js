import { openBrowserAsync } from 'expo-web-browser';

import { toast } from '../stores/overlays';

/** On the web, `noopener` keeps the other site from steering the app's own tab. */
export const openWebsite = (url) =>
    openBrowserAsync(url, { windowFeatures: { noopener: true } }).catch((error) => toast(error.message));
