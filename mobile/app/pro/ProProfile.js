import { Screen } from '../../components';

export default function ProProfile() {
    return <Screen title="ProProfile" />;
}
