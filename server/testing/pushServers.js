import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import http from 'node:http';
import http2 from 'node:http2';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { after } from 'node:test';

import { createVerifier } from 'fast-jwt';

function keysOf(type, options) {
    const { publicKey, privateKey } = generateKeyPairSync(type, {
        ...options,
        publicKeyEncoding: { type: 'spki', format: 'pem' },
        privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
    });
    return { privateKey, verify: createVerifier({ key: publicKey }) };
}

async function serve(protocol, answer) {
    const server = protocol.createServer(async (request, response) => {
        const [status, body] = answer(request, await text(request));
        response.writeHead(status).end(JSON.stringify(body) ?? '');
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    after(() => void server.close());
    return `http://127.0.0.1:${server.address().port}`;
}

/** APNs and FCM on loopback. A token that starts with `dead` is gone, and one with `busy` is refused once. */
export async function startPushServers() {
    const apple = keysOf('ec', { namedCurve: 'P-256' });
    const google = keysOf('rsa', { modulusLength: 2048 });
    const tries = [];
    const triesFor = (token) => tries.filter((tried) => tried.token === token);
    const isBusy = (token) => token.startsWith('busy') && triesFor(token).length === 1;

    const APNS_URL = await serve(http2, ({ url, headers }, body) => {
        const { iss } = apple.verify(headers.authorization.replace('bearer ', ''));
        if (iss !== 'TEAM') return [403, { reason: 'InvalidProviderToken' }];
        if (headers['apns-topic'] !== 'test.app') return [400, { reason: 'BadTopic' }];
        const token = url.replace('/3/device/', '');
        const payload = JSON.parse(body);
        tries.push({ token, title: payload.aps.alert.title, ...payload.body });
        if (token.startsWith('dead')) return [410, { reason: 'Unregistered' }];
        return isBusy(token) ? [503, { reason: 'ServiceUnavailable' }] : [200];
    });

    const FCM_URL = await serve(http, ({ url, headers }, body) => {
        if (url === '/token') {
            const { iss } = google.verify(new URLSearchParams(body).get('assertion'));
            return [200, { access_token: `for-${iss}`, expires_in: 3599, token_type: 'Bearer' }];
        }
        if (headers.authorization !== 'Bearer for-push') return [401, { error: { status: 'UNAUTHENTICATED' } }];
        if (url !== '/v1/projects/test/messages:send') return [404, { error: { status: 'NOT_FOUND' } }];
        const { token, data } = JSON.parse(body).message;
        tries.push({ token, title: data.title, ...JSON.parse(data.body) });
        if (token.startsWith('dead')) return [404, { error: { details: [{ errorCode: 'UNREGISTERED' }] } }];
        return isBusy(token)
            ? [503, { error: { status: 'UNAVAILABLE' } }]
            : [200, { name: 'projects/test/messages/1' }];
    });

    const folder = await mkdtemp(join(tmpdir(), 'packstring-push-'));
    after(() => rm(folder, { recursive: true }));
    const files = { APNS_KEY_FILE: join(folder, 'apns.p8'), FCM_CREDENTIALS_FILE: join(folder, 'fcm.json') };
    const account = {
        project_id: 'test',
        client_email: 'push',
        private_key: google.privateKey,
        token_uri: `${FCM_URL}/token`,
    };
    await writeFile(files.APNS_KEY_FILE, apple.privateKey);
    await writeFile(files.FCM_CREDENTIALS_FILE, JSON.stringify(account));
    return {
        triesFor,
        settings: { ...files, APNS_URL, FCM_URL, APNS_KEY_ID: 'KEY', APNS_TEAM_ID: 'TEAM', APNS_TOPIC: 'test.app' },
    };
}
