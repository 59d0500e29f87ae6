import { CATEGORIES } from '@packstring/rules/categories';
import { SEARCH_RADII_MILES } from '@packstring/rules/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { changeSearch, useSearch } from '../../stores/search';
import { ChipGroup } from '../Chip';
import { Stack } from '../Layout';

const CATEGORY_ICONS = {
    guide: 'trail-sign-outline',
    taxidermy: 'trophy-outline',
    blood_tracking: 'paw-outline',
    butcher: 'restaurant-outline',
    drone_recovery: 'scan-outline',
    bush_pilot: 'airplane-outline',
    camp_drop: 'bonfire-outline',
    pack_out: 'footsteps-outline',
    coaching: 'barbell-outline',
    tag_purchasing: 'pricetag-outline',
    international_guide: 'earth-outline',
};

export function Filters() {
    const { t } = useTranslation('explore');
    const { categories, radius } = useSearch((state) => state.search);
    // A category that was chosen earlier comes first, or it could filter the results from out of sight.
    const [inOrder] = useState(() => [...new Set([...categories, ...CATEGORIES])]);
    return (
        <Stack gap="none">
            <ChipGroup
                multiple
                scroll
                label={t('filters.categories')}
                options={inOrder.map((value) => ({
                    value,
                    label: t(`categories.${value}`),
                    icon: CATEGORY_ICONS[value],
                }))}
                value={categories}
                onChange={(chosen) => changeSearch({ categories: chosen })}
            />
            <ChipGroup
                scroll
                label={t('filters.radius')}
                options={SEARCH_RADII_MILES.map((miles) => ({ value: miles, label: t('filters.miles', { miles }) }))}
                value={radius}
                onChange={(miles) => changeSearch({ radius: miles })}
            />
        </Stack>
    );
}
