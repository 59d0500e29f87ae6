import { useMutation, useQuery } from '@tanstack/react-query';
import { t } from 'i18next';

import { usePagedQuery } from '../hooks/usePagedQuery';
import { BillingService } from './BillingService';
import { api, ApiError } from './client';
import { invalidate } from './queryClient';

async function dataOf(call) {
    const { outcome, reason, ...data } = await call;
    if (outcome !== 'success') throw new ApiError({ code: reason, message: t('errors.unreachable') });
    return data;
}

/** `data` is the list of PlanConfig rows, lowest first. */
export const usePlans = () =>
    useQuery({
        queryKey: ['billing', 'plans'],
        queryFn: () => dataOf(BillingService.getPlans()),
        select: ({ items }) => items,
    });

export const usePlanStatus = () =>
    useQuery({ queryKey: ['billing', 'status'], queryFn: () => dataOf(BillingService.status()) });

export const useBillingHistory = () => usePagedQuery({ queryKey: ['billing', 'history'], path: '/billing/history' });

export const useRecentSales = () =>
    useQuery({ queryKey: ['bookings', 'recent-sales'], queryFn: () => api.get('/billing/recent-sales') });

/** A request is `{ action, plan?, now? }`. A preview is never kept, since its amounts change by the minute. */
export const usePlanPreview = (request) =>
    useQuery({
        queryKey: ['billing', 'preview', request],
        queryFn: () => api.get('/billing/preview', { params: request }),
        placeholderData: (previous) => previous,
        staleTime: 0,
        gcTime: 0,
        meta: { persist: false },
    });

function send({ action, plan, ...options }) {
    if (action === 'cancel') return BillingService.cancel();
    return action === 'subscribe' ? BillingService.subscribe(plan, options) : BillingService.changePlan(plan, options);
}

export const usePlanRequest = () =>
    useMutation({
        mutationFn: send,
        onSettled() {
            invalidate('billing', 'profile', 'calendar');
        },
    });
