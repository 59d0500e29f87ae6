import { inZone } from './localTime.js';
import { formatCents } from './money.js';

const tripOf = ({ serviceTitle, startsAt, timeZone }) =>
    `${serviceTitle} on ${inZone(startsAt, timeZone).format('MMM D, YYYY [at] h:mm A z')}`;

const aboutBooking = (title, bodyOf) => (data) => ({
    title,
    body: `${bodyOf(tripOf(data), formatCents(data.amountCents))} Reference ${data.reference}.`,
    screen: data.side === 'hunter' ? 'BookingDetail' : 'ProBookingDetail',
    params: { bookingId: data.bookingId },
});

const KINDS = {
    new_message: ({ conversationId }) => ({
        title: 'New message',
        body: 'Open the conversation to read it.',
        screen: 'Thread',
        params: { conversationId },
    }),
    booking_confirmed: aboutBooking('Booking confirmed', (trip, amount) => `${trip} is booked, with ${amount} paid.`),
    booking_canceled: aboutBooking('Booking canceled', (trip) => `${trip} was canceled.`),
    booking_refunded: aboutBooking('Booking refunded', (trip, amount) => `${amount} is being refunded for ${trip}.`),
    payment_returned: aboutBooking(
        'Payment returned',
        (trip, amount) => `Your payment came too late to book ${trip}, so ${amount} is on its way back to you.`,
    ),
    move_proposed: aboutBooking('New time proposed', (trip) => `A new time was proposed for ${trip}.`),
    booking_moved: aboutBooking('Booking moved', (trip) => `The booking is now ${trip}.`),
    renewal_failed: ({ amountCents, hidesAt }) => ({
        title: 'Your plan did not renew',
        body:
            `The payment of ${formatCents(amountCents)} failed. ` +
            `Pay before ${inZone(hidesAt, 'UTC').format('MMM D, YYYY [at] h:mm A z')} to keep your profile listed.`,
        screen: 'PlanAndBilling',
        params: {},
    }),
};

/** What a notice says and the screen that it opens, the same in the app, an e-mail and a push. */
export const describeNotice = ({ kind, data }) => KINDS[kind](data);
