import { useEffect, useRef } from 'react';

import { OfflineNote } from '..';
import { usePlanStatus } from '../../api/billing';
import { OpenChargeNotice } from './OpenChargeNotice';
import { PlanAdviser } from './PlanAdviser';
import { PlanCards } from './PlanCards';
import { PlanDesk } from './PlanDesk';

/** The plans with their checkout. `onDone(plan)` is called when one becomes active, also after a pending payment. */
export function PlanChooser({ onDone }) {
    const { data: status } = usePlanStatus();
    const lackedPlan = useRef(false);
    useEffect(() => {
        if (lackedPlan.current && status?.subscriptionStatus === 'active') onDone?.(status.plan);
        lackedPlan.current = status?.subscriptionStatus === 'canceled';
    }, [status, onDone]);

    return (
        <PlanDesk>
            {(desk) => (
                <>
                    <OfflineNote />
                    <OpenChargeNotice {...desk} />
                    <PlanCards {...desk} />
                    <PlanAdviser plans={desk.plans} />
                </>
            )}
        </PlanDesk>
    );
}
