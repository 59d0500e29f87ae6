/** The server that served the page, unless Metro is serving it for development. */
export const API_URL = (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || window.location.origin;
