import { useMutation, useQuery } from '@tanstack/react-query';

import { usePagedQuery } from '../hooks/usePagedQuery';
import { api } from './client';
import { queryClient } from './queryClient';

export const conversationKeys = {
    inbox: ['conversations', 'overview', 'inbox'],
    unread: ['conversations', 'overview', 'unread'],
    one: (conversationId) => ['conversations', 'one', conversationId],
    messages: (conversationId) => ['conversations', 'messages', conversationId],
};

const remember = (conversation) => queryClient.setQueryData(conversationKeys.one(conversation.id), conversation);

/** Fetches again even where a first fetch is under way, since its answer may be older than the news. */
export async function fetchAgain(queryKey) {
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
}

/** The Inbox and its badge. */
export const refreshOverview = () => fetchAgain(['conversations', 'overview']);

export const useInbox = () =>
    usePagedQuery({ queryKey: conversationKeys.inbox, path: '/conversations', params: { started: true } });

export const useUnread = () =>
    useQuery({ queryKey: conversationKeys.unread, queryFn: () => api.get('/conversations/unread') });

export const useConversation = (conversationId) =>
    useQuery({
        queryKey: conversationKeys.one(conversationId),
        queryFn: () => api.get(`/conversations/${conversationId}`),
    });

/** Newest first. A live message makes the saved thread look fresh when it may have a gap, so opening always fetches. */
export const useMessages = (conversationId) =>
    usePagedQuery({
        queryKey: conversationKeys.messages(conversationId),
        path: `/conversations/${conversationId}/messages`,
        staleTime: 0,
    });

export const useOpenConversation = () =>
    useMutation({ mutationFn: (subject) => api.post('/conversations', subject), onSuccess: remember });

/** `mutate(true)` blocks the other member, and `mutate(false)` unblocks. */
export const useSetBlocked = (conversationId) =>
    useMutation({
        mutationFn: (blocked) => api[blocked ? 'post' : 'delete'](`/conversations/${conversationId}/block`),
        onSuccess: remember,
    });
