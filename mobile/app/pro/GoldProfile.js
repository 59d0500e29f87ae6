import { Screen } from '../../components';

export default function GoldProfile() {
    return <Screen title="GoldProfile" />;
}
