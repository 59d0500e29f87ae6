import { Screen } from '../../components';

export default function Thread() {
    return <Screen title="Thread" />;
}
