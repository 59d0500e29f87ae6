import { rooms } from '../../http/live.js';

const EVENT_PACKET = 2;

/**
 * Emits to every device of these users, but for `origin`: that socket has its acknowledgement. It calls the adapter
 * because `emit` cannot be awaited, and through PostgreSQL a sender's next message could overtake this one.
 */
export async function tellMembers({ live }, userIds, origin, event, payload) {
    await live.io?.sockets.adapter.broadcast(
        { type: EVENT_PACKET, data: [event, payload] },
        { rooms: new Set(userIds.map(rooms.user)), except: new Set(origin && [origin.id]) },
    );
}
