import Explore from '../hunter/Explore';
import { onDemand } from './onDemand';

/** Every screen, with its address under `/app/`. Only Explore is part of the first load. */
export const TABS = {
    Explore: { path: 'explore', icon: 'compass', component: Explore },
    MyBookings: { path: 'bookings', icon: 'calendar', component: onDemand(() => import('../hunter/MyBookings')) },
    Inbox: { path: 'inbox', icon: 'chatbubbles', component: onDemand(() => import('../inbox/Inbox')) },
    Business: {
        path: 'business',
        icon: 'briefcase',
        component: onDemand(() => import('../pro/Business')),
        proOnly: true,
    },
    Account: { path: 'account', icon: 'person', component: onDemand(() => import('../account/Account')) },
};

export const STACK = {
    ProviderProfile: { path: 'providers/:providerId', component: onDemand(() => import('../hunter/ProviderProfile')) },
    Booking: { path: 'providers/:providerId/book', component: onDemand(() => import('../hunter/Booking')) },
    BookingDetail: { path: 'bookings/:bookingId', component: onDemand(() => import('../hunter/BookingDetail')) },
    MoveBooking: { path: 'bookings/:bookingId/move', component: onDemand(() => import('../hunter/MoveBooking')) },
    Thread: { path: 'inbox/:conversationId', component: onDemand(() => import('../inbox/Thread')) },
    Notices: { path: 'notices', component: onDemand(() => import('../account/Notices')) },
    DeleteAccount: { path: 'account/delete', component: onDemand(() => import('../account/DeleteAccount')) },
    ProOnboarding: { path: 'pro/onboarding', component: onDemand(() => import('../pro/ProOnboarding')) },
    ProProfile: { path: 'pro/profile', component: onDemand(() => import('../pro/ProProfile')) },
    GoldProfile: { path: 'pro/gold', component: onDemand(() => import('../pro/GoldProfile')) },
    GoldInsights: { path: 'pro/insights', component: onDemand(() => import('../pro/GoldInsights')) },
    ProServices: { path: 'pro/services', component: onDemand(() => import('../pro/ProServices')) },
    ProCalendar: { path: 'pro/calendar', component: onDemand(() => import('../pro/ProCalendar')) },
    ProBookings: { path: 'pro/bookings', component: onDemand(() => import('../pro/ProBookings')) },
    ProBookingDetail: { path: 'pro/bookings/:bookingId', component: onDemand(() => import('../pro/ProBookingDetail')) },
    ProSales: { path: 'pro/sales', component: onDemand(() => import('../pro/ProSales')) },
    PlanAndBilling: { path: 'pro/plan', component: onDemand(() => import('../pro/PlanAndBilling')) },
};

/** The hunter's path is fetched ahead of need, so that it still opens if the signal goes. */
export const FETCHED_AHEAD = [
    STACK.ProviderProfile,
    STACK.Booking,
    TABS.MyBookings,
    STACK.BookingDetail,
    TABS.Inbox,
    STACK.Thread,
];
