import { Screen } from '../../components';

export default function ProOnboarding() {
    return <Screen title="ProOnboarding" />;
}
