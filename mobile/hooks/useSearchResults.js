import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { saveProfileAhead, useProviderSearch } from '../api/search';
import { useSearch } from '../stores/search';
import { useOnline } from './useOnline';

const PROFILES_SAVED_AHEAD = 5;

/** The results of the present search. With no signal and none saved, those of the last one that was answered. */
export function useSearchResults() {
    const { search, lastAnswered, restored } = useSearch();
    const online = useOnline();
    const isFocused = useIsFocused();
    // Stale results are fetched again on coming back to the screen.
    const wanted = useProviderSearch(search, { enabled: restored && isFocused });
    const saved = useProviderSearch(lastAnswered ?? search, { enabled: false });
    const isAnswered = restored && wanted.data !== undefined;

    useEffect(() => {
        if (isAnswered) useSearch.setState({ lastAnswered: search });
    }, [isAnswered, search]);

    const found = wanted.data?.items;
    useEffect(() => {
        if (online) found?.slice(0, PROFILES_SAVED_AHEAD).forEach(({ id }) => saveProfileAhead(id));
    }, [found, online]);

    if (online || isAnswered || !saved.data) return { query: wanted, shown: search };
    return { query: saved, shown: lastAnswered, isStandingIn: true };
}
