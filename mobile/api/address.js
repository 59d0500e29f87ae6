import Constants from 'expo-constants';

const { extra, hostUri } = Constants.expoConfig;

/** The server's origin. In development it defaults to the computer that Metro runs on. */
export const API_URL = (extra?.apiUrl ?? `http://${hostUri?.split(':')[0] ?? 'localhost'}:3000`).replace(/\/+$/, '');
