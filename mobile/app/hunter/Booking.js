import { Screen } from '../../components';

export default function Booking() {
    return <Screen title="Booking" />;
}
