import { Screen } from '../../components';

export default function Account() {
    return <Screen title="Account" />;
}
