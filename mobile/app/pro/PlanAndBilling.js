import { Screen } from '../../components';

export default function PlanAndBilling() {
    return <Screen title="PlanAndBilling" />;
}
