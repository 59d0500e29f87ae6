import { CATEGORIES } from '@packstring/rules/categories';
import { LIMITS } from '@packstring/rules/limits';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { WebsiteField } from '../business/WebsiteForm';
import { ChoiceField, Field, NumberField, TextField } from '../form';
import { PlacePicker } from '../places';
import { PhotosField } from './PhotosField';
import { TimeZoneField } from './TimeZoneField';

export function BasicsFields({ form: { control } }) {
    const { t } = useTranslation('providers');
    return (
        <>
            <TextField
                control={control}
                name="businessName"
                label={t('profile.name')}
                icon="storefront-outline"
                autoCapitalize="words"
                autoComplete="organization"
            />
            <ChoiceField
                control={control}
                name="categories"
                multiple
                label={t('profile.categories')}
                hint={t('profile.categoriesHint')}
                options={CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }))}
            />
        </>
    );
}

export function AreaFields({ form: { control, chooseBase }, hasSlots }) {
    const { t } = useTranslation('providers');
    const [label, lat, lng, radius] = useWatch({
        control,
        name: ['baseLabel', 'baseLat', 'baseLng', 'serviceRadiusMiles'],
    });
    const error = useFormState({ control }).errors.baseLat && t('profile.baseMissing');
    return (
        <>
            <Field label={t('profile.base')} hint={t('profile.baseHint')} error={error}>
                <PlacePicker
                    label={t('profile.base')}
                    value={lat === null ? null : { label, lat, lng }}
                    onChange={chooseBase}
                    invalid={Boolean(error)}
                    previewMiles={radius > 0 ? Math.min(radius, LIMITS.serviceRadiusMiles) : 0}
                />
            </Field>
            <NumberField
                control={control}
                name="serviceRadiusMiles"
                label={t('profile.radius')}
                hint={t('profile.radiusHint')}
                suffix={t('profile.miles')}
            />
            <TimeZoneField control={control} hint={t(hasSlots ? 'profile.zoneChangeHint' : 'profile.zoneHint')} />
        </>
    );
}

export function StoryFields({ form: { control, uploader }, isGold }) {
    const { t } = useTranslation('providers');
    const bio = useWatch({ control, name: 'bio' });
    return (
        <>
            <PhotosField control={control} uploader={uploader} />
            <TextField
                control={control}
                name="bio"
                multiline
                optional
                label={t('profile.bio')}
                placeholder={t('profile.bioExample')}
                hint={t('profile.bioLength', { used: bio.length, limit: LIMITS.bioLength })}
            />
            <WebsiteField control={control} isGold={isGold} />
            <TextField
                control={control}
                name="licenceNumber"
                optional
                label={t('profile.licence')}
                hint={t('profile.licenceHint')}
                icon="id-card-outline"
                autoCapitalize="characters"
                autoCorrect={false}
            />
        </>
    );
}
