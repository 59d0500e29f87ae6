import { useState } from 'react';

import { useOnline } from './useOnline';

/** A RefreshControl's props. Its spinner shows for a pull only, never for a refetch in the background. */
export function usePullToRefresh(refetch) {
    const online = useOnline();
    const [pulled, setPulled] = useState(false);
    async function onRefresh() {
        setPulled(true);
        await refetch();
        setPulled(false);
    }
    return { refreshing: pulled && online, onRefresh };
}
