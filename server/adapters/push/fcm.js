import { readFile } from 'node:fs/promises';

import { HOUR, MINUTE, SECOND } from '@packstring/rules/durations';
import { createSigner } from 'fast-jwt';
import { LRUCache } from 'lru-cache';

const post = (url, options) => fetch(url, { method: 'POST', signal: AbortSignal.timeout(20 * SECOND), ...options });

export async function createFcm({ FCM_CREDENTIALS_FILE, FCM_URL = 'https://fcm.googleapis.com' }) {
    const account = JSON.parse(await readFile(FCM_CREDENTIALS_FILE, 'utf8'));
    const sign = createSigner({
        key: account.private_key,
        algorithm: 'RS256',
        iss: account.client_email,
        aud: account.token_uri,
        expiresIn: HOUR,
    });

    async function requestBearer() {
        const assertion = sign({ scope: 'https://www.googleapis.com/auth/firebase.messaging' });
        const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
        const answer = await post(account.token_uri, { body });
        const grant = await answer.json();
        if (!answer.ok) throw new Error(`Google refused the service account: ${grant.error}`);
        return grant.access_token;
    }
    const bearers = new LRUCache({ max: 1, ttl: 50 * MINUTE, fetchMethod: requestBearer });

    return {
        async send(token, { id, title, body, screen, params }) {
            // A data message in the fields that expo-notifications draws, so that it also sees the tap.
            const data = {
                title,
                message: body,
                body: JSON.stringify({ screen, params }),
                channelId: 'notices',
                tag: id,
            };
            const answer = await post(new URL(`/v1/projects/${account.project_id}/messages:send`, FCM_URL), {
                headers: {
                    authorization: `Bearer ${await bearers.fetch('bearer')}`,
                    'content-type': 'application/json',
                },
                body: JSON.stringify({ message: { token, data, android: { priority: 'HIGH' } } }),
            });
            const { error } = await answer.json();
            if (answer.ok) return { tokenIsDead: false };
            if (error.details?.some(({ errorCode }) => errorCode === 'UNREGISTERED')) return { tokenIsDead: true };
            if (answer.status === 401) bearers.clear();
            throw new Error(`FCM answered ${answer.status} ${error.status}`);
        },
    };
}
