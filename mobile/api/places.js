import { formatCoordinates } from '@packstring/rules/geo';
import { MINUTE, SECOND } from '@packstring/rules/durations';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { api } from './client';
import { queryClient } from './queryClient';

/** For answers that follow each keystroke or drag of a map, and are not worth saving. */
export const FLEETING = { gcTime: 5 * MINUTE, placeholderData: keepPreviousData, meta: { persist: false } };

const placesQuery = (path, params) => ({
    ...FLEETING,
    queryKey: ['places', path, params],
    queryFn: () => api.get(path, { params }).then(({ items }) => items),
    staleTime: Infinity,
});

export const usePlaceSuggestions = (q) => useQuery({ ...placesQuery('/places', { q }), enabled: q !== '' });

export const fetchPlaceSuggestions = (q) => queryClient.fetchQuery(placesQuery('/places', { q }));

export const usePlaceNames = (view) => useQuery({ ...placesQuery('/places/map', view), enabled: Boolean(view) });

/** The point as a place. With no signal, its coordinates are its label. */
export const describePoint = (point) =>
    api
        .get('/places/at', { params: point, timeout: 5 * SECOND })
        .catch(() => ({ ...point, label: formatCoordinates(point) }));
