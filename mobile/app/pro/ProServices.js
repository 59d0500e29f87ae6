import { Screen } from '../../components';

export default function ProServices() {
    return <Screen title="ProServices" />;
}
