import { rooms } from '../../http/live.js';

/** Emits to every device of these users, but for `origin`: that socket has its acknowledgement. */
export function tellMembers({ live }, userIds, origin, event, payload) {
    (origin ?? live.io)?.to(userIds.map(rooms.user)).emit(event, payload);
}
