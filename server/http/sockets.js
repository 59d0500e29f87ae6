import { LIMITS } from '@packstring/rules/limits';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';

import { describeFailure, parseInput } from './errors.js';
import { rooms } from './live.js';

/** Serves the events that features registered on `ctx.live`, to signed-in sockets only. */
export function attachSockets(app, { db, live, log, sessions }, spendRequest) {
    const io = new Server(app.server, {
        cors: { origin: '*' },
        serveClient: false,
        maxHttpBufferSize: LIMITS.bodyBytes,
    });
    if (db.isShared) {
        io.adapter(createAdapter(db.pool, { errorHandler: (error) => log.warn({ err: error }, 'fan-out failed') }));
    }
    live.io = io;

    io.use(async (socket, next) => {
        try {
            const user = await sessions.authenticate(socket.handshake.auth.token);
            await spendRequest(user.id);
            await socket.join(rooms.user(user.id));
            for (const step of live.connectionSteps) await step(user, socket);
            next();
        } catch (failure) {
            const { error } = describeFailure(failure, log);
            next(Object.assign(new Error(error.code), { data: error }));
        }
    });

    async function answer(socket, { schema, handle }, input) {
        try {
            const user = await sessions.authenticate(socket.handshake.auth.token);
            await spendRequest(user.id);
            return (await handle(user, parseInput(schema, input), socket)) ?? {};
        } catch (failure) {
            return { error: describeFailure(failure, log).error };
        }
    }

    io.on('connection', (socket) => {
        // One at a time, so that a sender's messages are stored in the order sent.
        let previous = Promise.resolve();
        for (const [name, event] of live.events) {
            socket.on(name, (...args) => {
                const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
                previous = previous.then(() => answer(socket, event, args[0])).then(acknowledge);
            });
        }
        disconnectIfSignedOut(socket, sessions);
    });

    sessions.onChange((userId) => {
        const { adapter, sockets } = io.sockets;
        const socketIds = userId ? (adapter.rooms.get(rooms.user(userId)) ?? []) : sockets.keys();
        for (const socketId of socketIds) {
            if (sockets.has(socketId)) disconnectIfSignedOut(sockets.get(socketId), sessions);
        }
    });

    app.addHook('preClose', async () => {
        live.io = null;
        // Closing the transport, unlike disconnecting the socket, makes clients try another server.
        io.engine.close();
        await io.sockets.adapter.close();
    });
}

function disconnectIfSignedOut(socket, sessions) {
    return sessions.authenticate(socket.handshake.auth.token).catch((error) => {
        if (error.status === 401) socket.disconnect(true);
        else socket.conn.close();
    });
}

/** A token's end is no event, so idle sockets are checked from time to time. */
export async function disconnectExpiredSockets({ live, sessions }) {
    for (const socket of live.io?.sockets.sockets.values() ?? []) await disconnectIfSignedOut(socket, sessions);
}
