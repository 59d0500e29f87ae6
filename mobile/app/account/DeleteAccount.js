import { Screen } from '../../components';

export default function DeleteAccount() {
    return <Screen title="Delete" />;
}
