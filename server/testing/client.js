import assert from 'node:assert/strict';
import { once } from 'node:events';

import { io } from 'socket.io-client';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

/**
 * A caller of the real HTTP API. `client.post(path, body)` gives the body and fails unless the answer is 2xx;
 * `client.try.post(path, body)` gives `{ status, body, headers }` whatever the answer.
 */
export function createClient(url, token) {
    async function send(method, path, body) {
        const isJson = body !== undefined && !(body instanceof FormData);
        const response = await fetch(url + path, {
            method: method.toUpperCase(),
            headers: {
                // Jest can compile for longer than the server keeps an idle connection, and would then reuse a dead one.
                ...(process.env.JEST_WORKER_ID && { connection: 'close' }),
                ...(token && { authorization: `Bearer ${token}` }),
                ...(isJson && { 'content-type': 'application/json' }),
            },
            body: isJson ? JSON.stringify(body) : body,
        });
        const answersJson = response.headers.get('content-type')?.startsWith('application/json');
        const answer = answersJson ? await response.json() : Buffer.from(await response.arrayBuffer());
        return { status: response.status, body: answer, headers: response.headers };
    }

    async function sendExpectingSuccess(method, path, body) {
        const response = await send(method, path, body);
        assert.ok(response.status < 300, `${method} ${path}: ${response.status} ${JSON.stringify(response.body)}`);
        return response.body;
    }

    const byMethod = (sender) =>
        Object.fromEntries(METHODS.map((method) => [method, (path, body) => sender(method, path, body)]));

    return {
        url,
        token,
        ...byMethod(sendExpectingSuccess),
        try: byMethod(send),

        /** Every item of a paged list. */
        async all(path) {
            const items = [];
            for (let cursor = ''; cursor !== null;) {
                const query = cursor && `${path.includes('?') ? '&' : '?'}cursor=${encodeURIComponent(cursor)}`;
                const page = await sendExpectingSuccess('get', path + query);
                items.push(...page.items);
                cursor = page.nextCursor;
            }
            return items;
        },

        /** A connected socket, which ends with the server. */
        async connect() {
            const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true });
            const refused = once(socket, 'connect_error').then(([error]) => Promise.reject(error));
            await Promise.race([once(socket, 'connect'), refused]);
            return socket;
        },
    };
}

/** Asserts that a `client.try` call is refused that way, and gives the error. */
export async function assertRefused(request, status, code) {
    const response = await request;
    assert.deepEqual([response.status, response.body.error?.code], [status, code], JSON.stringify(response.body));
    return response.body.error;
}

/** Resolves when the socket is told that `topic` changed. Call it before the change. */
export const nextChange = (socket, topic) =>
    new Promise((resolve) => socket.on('changed', (changed) => changed === topic && resolve(topic)));
