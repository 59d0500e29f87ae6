import { useState } from 'react';

import { QueryPlaceholder, QueryState } from '..';
import { usePlans, usePlanStatus } from '../../api/billing';
import { PlanRequestSheet } from './PlanRequestSheet';

/** Calls `children` with `{ plans, status, onRequest }` once both are there, and opens the sheet for a request. */
export function PlanDesk({ children }) {
    const plansQuery = usePlans();
    const statusQuery = usePlanStatus();
    const [request, setRequest] = useState(null);
    const plans = plansQuery.data;
    if (!plans) return <QueryPlaceholder query={plansQuery} />;
    return (
        <QueryState query={statusQuery}>
            {(status) => (
                <>
                    {children({ plans, status, onRequest: setRequest })}
                    {request && (
                        <PlanRequestSheet
                            request={request}
                            status={status}
                            plans={plans}
                            onClose={() => setRequest(null)}
                        />
                    )}
                </>
            )}
        </QueryState>
    );
}
