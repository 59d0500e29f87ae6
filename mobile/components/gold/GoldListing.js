import { useTranslation } from 'react-i18next';

import { Section } from '..';
import { About, Gallery, ServiceArea, ServiceList } from '../profile';
import { FeaturedService, Highlights, ShowcaseHeader } from './Showcase';

/** A Gold provider's profile down to its services. Children go in the header. */
export function GoldListing({ provider, children }) {
    const { t } = useTranslation('hunter');
    const { showcase, services } = provider;
    const others = services.filter(({ id }) => id !== showcase.featuredServiceId);
    return (
        <>
            <ShowcaseHeader provider={provider}>{children}</ShowcaseHeader>
            <Highlights showcase={showcase} />
            <FeaturedService showcase={showcase} services={services} />
            <About bio={provider.bio} />
            {provider.photos.length > 0 && (
                <Section title={t('gallery.label')} icon="images-outline">
                    <Gallery provider={provider} />
                </Section>
            )}
            <ServiceArea provider={provider} />
            {others.length > 0 && <ServiceList services={others} />}
        </>
    );
}
