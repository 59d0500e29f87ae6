import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

/** A client, connected to one thread. `try` gives the acknowledgement, and `say` the message, which must be accepted. */
export async function joinThread(client, conversationId) {
    const socket = await client.connect();
    const trySend = (body, fields) =>
        socket.emitWithAck('message:send', { conversationId, clientId: randomUUID(), body, ...fields });
    return {
        socket,
        try: trySend,
        async say(body, fields) {
            const { message, error } = await trySend(body, fields);
            assert.equal(error, undefined);
            return message;
        },
        read: (fields) => socket.emitWithAck('thread:read', { conversationId, ...fields }),
    };
}

/** A hunter with no bookings and a listed professional, both in a thread in which nobody has written. */
export async function threadScene(server, people = {}) {
    const pro = people.pro ?? (await server.professional());
    const hunter = people.hunter ?? (await server.hunter());
    const { id } = await hunter.post('/conversations', { providerId: pro.provider.id });
    return {
        id,
        path: `/conversations/${id}`,
        pro,
        hunter,
        asHunter: await joinThread(hunter, id),
        asPro: await joinThread(pro, id),
    };
}
