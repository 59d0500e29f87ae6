import { create } from 'zustand';

import { onSignOut } from './session';

/** `slots` are kept as they were when chosen. `holdId` is the last hold that was placed from the draft. */
export const EMPTY_DRAFT = { serviceId: null, slots: [], quantity: 1, notes: '', holdId: null };

/** What the hunter has entered, by provider id, so that comparing providers loses nothing. */
export const useDrafts = create(() => ({}));

export const changeDraft = (providerId, changes) =>
    useDrafts.setState((drafts) => ({ [providerId]: { ...EMPTY_DRAFT, ...drafts[providerId], ...changes } }));

export const clearDraft = (providerId) => changeDraft(providerId, EMPTY_DRAFT);

/** Starts over from an earlier booking, with everything but its dates. */
export const draftFrom = ({ providerId, serviceId, quantity, notes }) =>
    changeDraft(providerId, { ...EMPTY_DRAFT, serviceId, quantity, notes: notes ?? '' });

onSignOut(() => useDrafts.setState({}, true));
