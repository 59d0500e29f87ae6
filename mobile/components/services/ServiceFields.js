import { CATEGORIES } from '@packstring/rules/categories';
import { PRICE_UNITS } from '@packstring/rules/pricing';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Stack } from '..';
import { formatDuration } from '../../utils/format';
import { ChoiceField, MoneyField, NumberField, TextField } from '../form';
import { ServiceDetailFields } from './ServiceDetailFields';
import { styles } from './styles/ServiceFields.styles';
import { Suggestions } from './Suggestions';
import { WorkedTotal } from './WorkedTotal';

const USUAL_HOURS = [4, 10, 3 * 24, 5 * 24, 7 * 24];

function CategoryField({ control, own }) {
    const { t } = useTranslation('providers');
    const current = useWatch({ control, name: 'category' });
    const [showsAll, setShowsAll] = useState(false);
    const offered = [...new Set([...own, ...(showsAll ? CATEGORIES : []), current])];
    return (
        <Stack gap="none">
            <ChoiceField
                control={control}
                name="category"
                label={t('service.category')}
                hint={own.includes(current) ? undefined : t('service.categoryJoins')}
                options={offered.map((value) => ({ value, label: t(`categories.${value}`) }))}
            />
            {offered.length < CATEGORIES.length && (
                <Button
                    variant="link"
                    label={t('service.moreCategories')}
                    onPress={() => setShowsAll(true)}
                    style={styles.link}
                />
            )}
        </Stack>
    );
}

/** `form` comes from useServiceForm. For a new service, all that is optional starts folded away. */
export function ServiceFields({ form }) {
    const { t } = useTranslation('providers');
    const { control, profile } = form;
    const priceUnit = useWatch({ control, name: 'priceUnit' });
    const [showsDetails, setShowsDetails] = useState(!form.isNew);
    return (
        <>
            <TextField
                control={control}
                name="title"
                label={t('service.title')}
                placeholder={t('service.titleExample')}
            />
            <CategoryField control={control} own={profile.categories} />
            <ChoiceField
                control={control}
                name="priceUnit"
                label={t('service.unit')}
                hint={t(`service.unitHints.${priceUnit}`)}
                options={PRICE_UNITS.map((value) => ({ value, label: t(`priceUnits.${value}`) }))}
            />
            <MoneyField control={control} name="priceCents" label={t('service.price')} />
            <WorkedTotal control={control} planName={profile.plan} />
            <Stack gap="none">
                <NumberField
                    control={control}
                    name="durationHours"
                    decimal
                    label={t('service.duration')}
                    suffix={t('service.hours')}
                />
                <Suggestions
                    form={form}
                    name="durationHours"
                    label={t('service.usualDurations')}
                    options={USUAL_HOURS.map((value) => ({ value, label: formatDuration(value) }))}
                />
            </Stack>
            {showsDetails ? (
                <ServiceDetailFields form={form} />
            ) : (
                <Button
                    variant="secondary"
                    icon="options-outline"
                    label={t('service.addDetails')}
                    onPress={() => setShowsDetails(true)}
                />
            )}
        </>
    );
}
