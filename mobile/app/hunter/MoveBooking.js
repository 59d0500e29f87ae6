import { Screen } from '../../components';

export default function MoveBooking() {
    return <Screen title="Move" />;
}
