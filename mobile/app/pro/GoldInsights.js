import { Screen } from '../../components';

export default function GoldInsights() {
    return <Screen title="GoldInsights" />;
}
