import { Screen } from '../../components';

export default function Business() {
    return <Screen title="Business" />;
}
