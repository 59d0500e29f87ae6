import { Screen } from '../../components';

export default function BookingDetail() {
    return <Screen title="Booking" />;
}
