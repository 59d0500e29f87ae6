import { Screen } from '../../components';

export default function ProBookingDetail() {
    return <Screen title="ProBookingDetail" />;
}
