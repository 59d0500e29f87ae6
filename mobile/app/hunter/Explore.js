import { Screen } from '../../components';

export default function Explore() {
    return <Screen title="Explore" />;
}
