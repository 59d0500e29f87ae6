import { Screen } from '../../components';

export default function ProCalendar() {
    return <Screen title="ProCalendar" />;
}
