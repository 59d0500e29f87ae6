import { rooms } from '../../http/live.js';
import { visibleCalendar } from './listSlots.js';

/** A socket watches one provider's calendar at a time. With no provider it stops watching. */
export async function watchCalendar(ctx, user, { providerId }, socket) {
    if (socket.data.watchedRoom) await socket.leave(socket.data.watchedRoom);
    socket.data.watchedRoom = null;
    if (!providerId) return;
    await visibleCalendar(ctx, user, providerId);
    socket.data.watchedRoom = rooms.calendar(providerId);
    await socket.join(socket.data.watchedRoom);
}
