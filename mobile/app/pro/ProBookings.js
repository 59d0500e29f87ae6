import { Screen } from '../../components';

export default function ProBookings() {
    return <Screen title="ProBookings" />;
}
