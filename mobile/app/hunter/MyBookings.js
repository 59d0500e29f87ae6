import { Screen } from '../../components';

export default function MyBookings() {
    return <Screen title="Bookings" />;
}
