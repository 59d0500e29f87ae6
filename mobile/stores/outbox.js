import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onSignOut } from './session';

const EMPTY = { drafts: {}, unsent: [], resumesAt: null };
const NO_DRAFT = { body: '', photoUrl: null };

/**
 * What the server does not have yet, kept across restarts: each thread's draft, and the `unsent` messages, which are
 * on their way unless they have a `failure`. `resumesAt` is when the hourly limit lifts.
 */
export const useOutbox = create(
    persist(() => EMPTY, { name: 'packstring.outbox', storage: createJSONStorage(() => AsyncStorage) }),
);

export const isBlank = ({ body, photoUrl }) => body.trim() === '' && !photoUrl;

export const draftOf = (conversationId, { drafts } = useOutbox.getState()) => drafts[conversationId] ?? NO_DRAFT;

export const useDraft = (conversationId) => useOutbox((outbox) => draftOf(conversationId, outbox));

export const changeDraft = (conversationId, changes) =>
    useOutbox.setState(({ drafts }) => ({
        drafts: { ...drafts, [conversationId]: { ...draftOf(conversationId), ...changes } },
    }));

export const clearDraft = (conversationId) =>
    useOutbox.setState(({ drafts: { [conversationId]: cleared, ...drafts } }) => ({ drafts }));

export const useUnsent = (conversationId) =>
    useOutbox((outbox) => outbox.unsent).filter((message) => message.conversationId === conversationId);

export const addUnsent = (message) => useOutbox.setState(({ unsent }) => ({ unsent: [...unsent, message] }));

export const setFailure = (clientId, failure) =>
    useOutbox.setState(({ unsent }) => ({
        unsent: unsent.map((message) => (message.clientId === clientId ? { ...message, failure } : message)),
    }));

export const removeUnsent = (clientId) =>
    useOutbox.setState(({ unsent }) => ({ unsent: unsent.filter((message) => message.clientId !== clientId) }));

onSignOut(() => useOutbox.setState(EMPTY));
