import { requiredWebsite, SHOWCASE_LIMITS, showcaseChanges } from '@packstring/rules/schemas/providers';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useChangeShowcase, useOwnServices } from '../../api/providers';
import { Button, OfflineNote, QueryState, Screen, Section, Skeleton } from '../../components';
import { WebsiteField } from '../../components/business/WebsiteForm';
import { ChoiceField, FormError, TextField, useSchemaForm } from '../../components/form';
import { FeaturedService, Highlights, ShowcaseHeader } from '../../components/gold';
import { GoldOnly } from '../../components/gold/GoldOnly';
import { AccentField, HighlightFields, PictureField } from '../../components/gold/ShowcaseFields';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';
import { toast } from '../../stores/overlays';
import { openWebsite } from '../../utils/openWebsite';

const schema = showcaseChanges.extend(requiredWebsite.shape);

const valuesOf = ({ showcase, websiteUrl }) => ({
    ...showcase,
    highlights: Array.from({ length: SHOWCASE_LIMITS.highlights }, (_, index) => showcase.highlights[index] ?? ''),
    websiteUrl,
});

function FeaturedChoice({ control, showcase }) {
    const { t } = useTranslation('gold');
    const query = useOwnServices();
    const services = query.data?.filter(({ active }) => active) ?? [];
    const options = [
        { value: null, label: t('editor.noFeatured') },
        ...services.map(({ id, title }) => ({ value: id, label: title })),
    ];
    return (
        <QueryState query={query} skeleton={<Skeleton height={72} />}>
            {() => (
                <>
                    <ChoiceField
                        control={control}
                        name="featuredServiceId"
                        label={t('editor.feature')}
                        options={options}
                    />
                    <FeaturedService showcase={showcase} services={services} />
                </>
            )}
        </QueryState>
    );
}

function ShowcaseEditor({ profile }) {
    const { t } = useTranslation('gold');
    const form = useSchemaForm(schema, valuesOf(profile));
    const { control } = form;
    const change = useChangeShowcase();
    const cover = usePhotoUploads((url) => form.setValue('coverUrl', url, { shouldDirty: true }));
    const logo = usePhotoUploads((url) => form.setValue('logoUrl', url, { shouldDirty: true }));
    const isUploading = cover.isUploading || logo.isUploading;
    useDiscardGuard(form.isDirty || isUploading);

    const typed = useWatch({ control });
    const showcase = { ...typed, highlights: schema.shape.highlights.safeParse(typed.highlights).data ?? [] };

    const save = form.submit(async (values) => {
        // A featured service may have been deleted since, so the choice is sent only when it changes.
        if (values.featuredServiceId === profile.showcase.featuredServiceId) delete values.featuredServiceId;
        form.reset(valuesOf(await change.mutateAsync(values)));
        toast(t('editor.saved'));
    });

    function testLink() {
        const { data } = requiredWebsite.safeParse(typed);
        if (data) openWebsite(data.websiteUrl);
        form.trigger('websiteUrl');
    }

    const footer = (
        <>
            <FormError control={control} />
            <OfflineNote />
            <Button needsSignal label={t('actions.save')} loading={form.isSubmitting || isUploading} onPress={save} />
        </>
    );
    return (
        <Screen compact title={t('editor.title')} subtitle={t('editor.subtitle')} footer={footer}>
            <ShowcaseHeader provider={{ ...profile, showcase }} />
            <AccentField control={control} />
            <TextField
                optional
                control={control}
                name="tagline"
                label={t('editor.tagline')}
                maxLength={SHOWCASE_LIMITS.taglineLength}
            />
            <PictureField control={control} name="coverUrl" uploader={cover} />
            <PictureField control={control} name="logoUrl" uploader={logo} />
            <Section title={t('editor.standOut')} icon="sparkles-outline">
                <HighlightFields control={control} />
                <Highlights showcase={showcase} />
                <FeaturedChoice control={control} showcase={showcase} />
            </Section>
            <Section title={t('editor.booking')} icon="globe-outline">
                <WebsiteField control={control} isGold />
                <Button variant="secondary" icon="open-outline" label={t('editor.testLink')} onPress={testLink} />
            </Section>
        </Screen>
    );
}

export default function GoldProfile() {
    const { t } = useTranslation('gold');
    return <GoldOnly title={t('editor.title')}>{(profile) => <ShowcaseEditor profile={profile} />}</GoldOnly>;
}
