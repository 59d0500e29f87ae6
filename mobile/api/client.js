import { SECOND } from '@packstring/rules/durations';
import NetInfo from '@react-native-community/netinfo';
import { create } from 'axios';
import { t } from 'i18next';

import { setServerTime } from '../stores/clock';
import { endSession, useSession } from '../stores/session';
import { API_URL } from './address';

/** The server's `{ code, message, fields?, … }` with the HTTP `status`. With no answer, `code` is `unreachable`. */
export class ApiError extends Error {
    constructor({ message, ...details }) {
        super(message);
        Object.assign(this, details);
    }
}

/** Resolves with the body of the answer, and rejects with an ApiError. */
export const api = create({ baseURL: API_URL, timeout: 20 * SECOND });

export const bearer = (token) => `Bearer ${token}`;

function readClock(response) {
    const time = Number(response.headers['x-server-time']);
    if (time) setServerTime(time);
}

function toApiError({ response, config }) {
    // Without our error in it, the answer came from a proxy or a Wi-Fi login page.
    if (!response?.data?.error?.code) {
        NetInfo.refresh();
        return new ApiError({ code: 'unreachable', message: t('errors.unreachable') });
    }
    readClock(response);
    const usedCurrentToken = config.headers.Authorization === bearer(useSession.getState().token);
    if (response.status === 401 && usedCurrentToken) endSession({ expired: true });
    return new ApiError({ ...response.data.error, status: response.status });
}

api.interceptors.request.use((request) => {
    const { token } = useSession.getState();
    if (token) request.headers.set('Authorization', bearer(token), false);
    return request;
});

api.interceptors.response.use(
    (response) => {
        readClock(response);
        return response.data;
    },
    (error) => Promise.reject(error.code === 'ERR_CANCELED' ? error : toApiError(error)),
);
