import { Screen } from '../../components';

export default function ProviderProfile() {
    return <Screen title="Provider" />;
}
