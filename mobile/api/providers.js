import { useMutation, useQuery } from '@tanstack/react-query';

import { api } from './client';
import { invalidate, queryClient } from './queryClient';

const OWN_PROFILE = ['profile', 'own'];

const fetchOwnProfile = () =>
    api.get('/pro/profile').catch((error) => (error.status === 404 ? null : Promise.reject(error)));

/** `data` is null until the professional has made a profile. */
export const useOwnProfile = (options) => useQuery({ queryKey: OWN_PROFILE, queryFn: fetchOwnProfile, ...options });

async function keepProfile(profile) {
    await queryClient.cancelQueries({ queryKey: OWN_PROFILE });
    queryClient.setQueryData(OWN_PROFILE, profile);
    invalidate('profile');
}

const useProfileMutation = (mutationFn) => useMutation({ mutationFn, onSuccess: keepProfile });

export const useSaveProfile = () => useProfileMutation((profile) => api.put('/pro/profile', profile));

export const useChangeProfile = () => useProfileMutation((changes) => api.patch('/pro/profile', changes));

export const useChangeShowcase = () => useProfileMutation((changes) => api.patch('/pro/showcase', changes));

export const useSetUpPayout = () =>
    useMutation({ mutationFn: () => api.post('/pro/payout', {}), onSettled: () => invalidate('profile') });

export const useFindTimeZone = () =>
    useMutation({ mutationFn: ({ lat, lng }) => api.get('/pro/time-zone', { params: { lat, lng } }) });

/** `data` is the list itself. */
export const useOwnServices = (options) =>
    useQuery({
        queryKey: ['profile', 'services'],
        queryFn: () => api.get('/pro/services'),
        select: ({ items }) => items,
        ...options,
    });

const useServiceMutation = (mutationFn) =>
    useMutation({ mutationFn, onSuccess: () => invalidate('profile', 'calendar') });

/** Changes the service with this `id`, or with none adds one. */
export const useSaveService = () =>
    useServiceMutation(({ id, ...service }) =>
        id ? api.patch(`/pro/services/${id}`, service) : api.post('/pro/services', service),
    );

export const useDeleteService = () => useServiceMutation((id) => api.delete(`/pro/services/${id}`));

/** A Gold profile's views and website taps. With no `year`, this one's. */
export const useInsights = (year) =>
    useQuery({
        queryKey: ['profile', 'insights', year],
        queryFn: () => api.get('/pro/insights', { params: { year } }),
    });
