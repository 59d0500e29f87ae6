import { domainOf } from '@packstring/rules/website';
import { useTranslation } from 'react-i18next';

import { Button, OfflineNote, Text } from '..';
import { useCountWebsiteTap } from '../../api/storefront';
import { openWebsite } from '../../utils/openWebsite';

/** A Gold profile's footer. The site opens whether or not the tap could be counted. */
export function WebsiteBar({ provider: { id, websiteUrl } }) {
    const { t } = useTranslation('gold');
    const countTap = useCountWebsiteTap();

    function open() {
        openWebsite(websiteUrl);
        countTap.mutate(id);
    }

    return (
        <>
            <OfflineNote />
            <Button needsSignal icon="open-outline" label={t('website.book')} onPress={open} />
            <Text variant="caption" color="secondary" center>
                {t('website.note', { domain: domainOf(websiteUrl) })}
            </Text>
        </>
    );
}
