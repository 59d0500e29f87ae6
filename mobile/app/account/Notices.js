import { Screen } from '../../components';

export default function Notices() {
    return <Screen title="Notices" />;
}
