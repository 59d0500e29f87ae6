import { Screen } from '../../components';

export default function Inbox() {
    return <Screen title="Inbox" />;
}
