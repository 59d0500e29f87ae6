import { defaultBookableUntil } from '@packstring/rules/categories';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Stack } from '..';
import { useOwnServices } from '../../api/providers';
import { Field, NumberField, SwitchField, TextField } from '../form';
import { Suggestions } from './Suggestions';

/** It follows the category until the provider chooses. */
function CutOffField({ control }) {
    const { t } = useTranslation('providers', { keyPrefix: 'service' });
    const { field } = useController({ control, name: 'bookableUntil' });
    const category = useWatch({ control, name: 'category' });
    const value = field.value ?? defaultBookableUntil(category);
    const options = ['start', 'end'].map((edge) => ({ value: edge, label: t(`cutOffs.${edge}`) }));
    return (
        <Field label={t('cutOff')} hint={t(`cutOffHints.${value}`)}>
            <ChipGroup label={t('cutOff')} options={options} value={value} onChange={field.onChange} />
        </Field>
    );
}

function BookingFields({ form }) {
    const { t } = useTranslation('providers', { keyPrefix: 'service' });
    const { control } = form;
    const { data: services = [] } = useOwnServices();
    const resources = [...new Set(services.map(({ resource }) => resource).filter(Boolean))];
    return (
        <>
            <TextField
                control={control}
                name="meetingInstructions"
                multiline
                optional
                label={t('meeting')}
                hint={t('meetingHint')}
            />
            <CutOffField control={control} />
            <Stack gap="none">
                <TextField control={control} name="resource" optional label={t('resource')} hint={t('resourceHint')} />
                <Suggestions
                    form={form}
                    name="resource"
                    label={t('knownResources')}
                    options={resources.map((value) => ({ value, label: value }))}
                />
            </Stack>
        </>
    );
}

export function ServiceDetailFields({ form }) {
    const { t } = useTranslation('providers', { keyPrefix: 'service' });
    const { control } = form;
    const isPerItem = useWatch({ control, name: 'priceUnit' }) === 'item';
    return (
        <>
            <TextField
                control={control}
                name="included"
                multiline
                optional
                label={t('included')}
                placeholder={t('includedExample')}
            />
            <TextField
                control={control}
                name="notIncluded"
                multiline
                optional
                label={t('notIncluded')}
                placeholder={t('notIncludedExample')}
            />
            <NumberField
                control={control}
                name="maxPartySize"
                optional
                label={t(isPerItem ? 'maxItems' : 'maxParty')}
            />
            {form.profile.plan !== 'gold' && <BookingFields form={form} />}
            {!form.isNew && <SwitchField control={control} name="active" label={t('active')} hint={t('activeHint')} />}
        </>
    );
}
