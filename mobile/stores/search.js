import { DEFAULT_RADIUS_MILES } from '@packstring/rules/search';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onSignOut, useSession } from './session';

const RECENT_PLACES = 5;

const FRESH = {
    search: { place: null, radius: DEFAULT_RADIUS_MILES, categories: [] },
    /** The latest search whose results came, to fall back on with no signal. */
    lastAnswered: null,
    recentPlaces: [],
};

const userId = () => useSession.getState().user?.id;

export const useSearch = create(
    persist(() => ({ ...FRESH, restored: false }), {
        name: 'packstring.search',
        storage: createJSONStorage(() => AsyncStorage),
        partialize: ({ restored, ...kept }) => ({ ...kept, userId: userId() }),
        merge: (saved, state) => (saved?.userId === userId() ? { ...state, ...saved } : state),
        onRehydrateStorage: () => () => useSearch.setState({ restored: true }),
    }),
);

export const changeSearch = (changes) => useSearch.setState(({ search }) => ({ search: { ...search, ...changes } }));

export function searchAround(place) {
    changeSearch({ place });
    if (!place) return;
    const others = useSearch.getState().recentPlaces.filter(({ label }) => label !== place.label);
    useSearch.setState({ recentPlaces: [place, ...others].slice(0, RECENT_PLACES) });
}

onSignOut(() => useSearch.setState(FRESH));
