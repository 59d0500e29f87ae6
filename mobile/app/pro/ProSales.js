import { Screen } from '../../components';

export default function ProSales() {
    return <Screen title="ProSales" />;
}
