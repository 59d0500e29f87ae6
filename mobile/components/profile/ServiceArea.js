import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section, Text } from '..';
import { AreaPreview } from '../places/AreaPreview';
import { Disclosure } from './Disclosure';

/** How far the provider travels. The map is a large download, so it waits to be asked for. */
export function ServiceArea({ provider: { baseLabel, baseLat, baseLng, serviceRadiusMiles: miles } }) {
    const { t } = useTranslation('hunter');
    const [showsMap, setShowsMap] = useState(false);
    const place = baseLabel ?? t('profile.itsBase');
    const mapSwitch = (
        <Disclosure isOpen={showsMap} onChange={setShowsMap} show={t('profile.showMap')} hide={t('profile.hideMap')} />
    );
    return (
        <Section title={t('profile.serviceArea')} icon="map-outline" action={mapSwitch}>
            <Text color="secondary">
                {miles > 0
                    ? t('profile.travels', { radius: t('units.miles', { count: miles }), place })
                    : t('profile.staysAtBase')}
            </Text>
            {showsMap && <AreaPreview label={place} lat={baseLat} lng={baseLng} miles={miles} />}
        </Section>
    );
}
