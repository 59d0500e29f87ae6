import { SEARCH_RADII_MILES } from '@packstring/rules/search';
import { useTranslation } from 'react-i18next';

import { changeSearch } from '../../stores/search';
import { EmptyState } from '../EmptyState';

/** The next thing to try when a search finds nobody, as `{ label, onPress }`. */
export function widerSearch(t, { place, radius, categories }) {
    const miles = place && SEARCH_RADII_MILES.find((option) => option > radius);
    if (miles) return { label: t('empty.widen', { miles }), onPress: () => changeSearch({ radius: miles }) };
    if (categories.length > 0)
        return { label: t('empty.allCategories'), onPress: () => changeSearch({ categories: [] }) };
    return place && { label: t('empty.everywhere'), onPress: () => changeSearch({ place: null }) };
}

export const noResultsTitle = (t, { place }) => t(place ? 'empty.title' : 'empty.titleAnywhere');

export function NoResults({ search }) {
    const { t } = useTranslation('explore');
    return (
        <EmptyState
            icon="trail-sign-outline"
            title={noResultsTitle(t, search)}
            hint={
                search.place
                    ? t('empty.hint', { miles: search.radius, place: search.place.label })
                    : t('empty.hintAnywhere')
            }
            action={widerSearch(t, search)}
        />
    );
}
