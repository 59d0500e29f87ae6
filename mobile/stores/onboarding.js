import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onSignOut, useSession, useUser } from './session';

const NO_DRAFT = { userId: null, step: null, unsaved: {} };

/** The profile step that the wizard stopped on, and what was typed there but has not reached the server. */
const useStore = create(
    persist(() => NO_DRAFT, { name: 'packstring.onboarding', storage: createJSONStorage(() => AsyncStorage) }),
);

const draftOf = (state, user) => (state.userId === user?.id ? state : NO_DRAFT);

function change(changesTo) {
    const { user } = useSession.getState();
    const draft = draftOf(useStore.getState(), user);
    useStore.setState({ ...draft, ...changesTo(draft), userId: user?.id });
}

/** Undefined until the device's storage has been read. */
export function useOnboardingDraft() {
    const isRead = useSyncExternalStore(useStore.persist.onFinishHydration, useStore.persist.hasHydrated);
    const draft = draftOf(useStore(), useUser());
    return isRead ? draft : undefined;
}

export const keepUnsaved = (values) => change(({ unsaved }) => ({ unsaved: { ...unsaved, ...values } }));

export const forgetUnsaved = (fields) =>
    change(({ unsaved }) => ({
        unsaved: Object.fromEntries(Object.entries(unsaved).filter(([field]) => !fields.includes(field))),
    }));

export const goToStep = (step) => change(() => ({ step }));

export const forgetDraft = () => useStore.setState(NO_DRAFT);

onSignOut(forgetDraft);
