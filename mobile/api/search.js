import { useQuery } from '@tanstack/react-query';

import { usePagedQuery } from '../hooks/usePagedQuery';
import { api } from './client';
import { FLEETING } from './places';
import { queryClient } from './queryClient';
import { providerQuery } from './storefront';

const paramsOf = ({ place, radius, categories }) => ({
    ...(place && { lat: place.lat, lng: place.lng, radius }),
    ...(categories.length > 0 && { category: [...categories].sort().join() }),
});

function useCards(params, options) {
    return usePagedQuery({ queryKey: ['profile', 'search', params], path: '/providers', params, ...options });
}

export const useProviderSearch = (search, options) => useCards(paramsOf(search), options);

/** The matches whose base is at this pin of the map. */
export const useProvidersAtPin = (search, { lat, lng }) =>
    useCards({ ...paramsOf(search), pinLat: lat, pinLng: lng }, { meta: FLEETING.meta });

export function useMarkers(search, view) {
    const params = { ...paramsOf(search), ...view };
    return useQuery({
        ...FLEETING,
        queryKey: ['profile', 'markers', params],
        queryFn: ({ signal }) => api.get('/providers/map', { params, signal }).then(({ items }) => items),
        enabled: Boolean(view),
    });
}

/** Saves a profile that has not been opened, so that it opens with no signal. With one, it is still fetched afresh. */
export async function saveProfileAhead(providerId) {
    const { queryKey } = providerQuery(providerId);
    if (queryClient.getQueryData(queryKey)) return;
    // `ahead` keeps this from counting as a view.
    await queryClient.prefetchQuery({ queryKey, queryFn: () => api.get(`/providers/${providerId}?ahead=true`) });
    await queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
}
