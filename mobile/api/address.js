import Constants from 'expo-constants';

/** The server's origin, with no slash at the end. */
export const API_URL = Constants.expoConfig.extra.apiUrl.replace(/\/+$/, '');
