import { useMutation, useQuery } from '@tanstack/react-query';

import { endSession, saveSession, useSession } from '../stores/session';
import { api, bearer } from './client';

export const useSampleAccounts = () =>
    useQuery({ queryKey: ['health'], queryFn: () => api.get('/health'), select: (health) => health.sampleAccounts });

export const useRequestCode = () => useMutation({ mutationFn: ({ email }) => api.post('/auth/code', { email }) });

export const useVerifyCode = () =>
    useMutation({ mutationFn: (entry) => api.post('/auth/verify', entry), onSuccess: saveSession });

export const useChangeAccount = () =>
    useMutation({ mutationFn: (changes) => api.patch('/me', changes), onSuccess: saveSession });

/** Signs out at once, with or without a signal, and tells the server if it can be reached. */
export function signOut() {
    const headers = { Authorization: bearer(useSession.getState().token) };
    api.post('/auth/sign-out', {}, { headers }).catch(() => {});
    return endSession();
}
