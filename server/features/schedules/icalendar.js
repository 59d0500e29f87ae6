// The library escapes line feeds, but other control characters have no place in a calendar file.
const plain = (text) => text.replace(/\r\n?/g, '\n').replace(/[^\P{Cc}\n]/gu, ' ');

/** One event for each slot. Ids follow the line's position, so a move updates the events that a calendar has. */
function eventsOf(booking, side) {
    const { id, reference, status, history, lines, serviceTitle, quantity, notes } = booking;
    const isOn = status === 'confirmed' || status === 'completed';
    const details = [`Booking ${reference}`, `Quantity: ${quantity}`, isOn && booking.meetingInstructions, notes];
    const counterpart = side === 'hunter' ? booking.businessName : booking.hunterName;
    return lines.map(({ start, end }, index) => ({
        id: `${id}-${index + 1}@packstring`,
        sequence: history.length,
        stamp: new Date(history.at(-1).at),
        start: new Date(start),
        end: new Date(end),
        status: isOn ? 'CONFIRMED' : 'CANCELLED',
        summary: plain([serviceTitle, counterpart].filter(Boolean).join(' · ')),
        description: plain(details.filter(Boolean).join('\n')),
    }));
}

/** Paid bookings as an iCalendar file for `side`. `name` is written unescaped, so it must not be a user's text. */
export async function writeCalendar(bookings, side, name) {
    const { default: ical } = await import('ical-generator');
    const events = bookings.flatMap((booking) => eventsOf(booking, side));
    return ical({ name, prodId: '//Packstring//Bookings//EN', events }).toString();
}
