import { launchImageLibraryAsync } from 'expo-image-picker';
import { t } from 'i18next';

import { toast } from '../stores/overlays';

/**
 * Opens the system's photo picker, and gives up to `limit` assets. The picker hands over only what is chosen, so the
 * app never needs access to the whole library.
 */
export async function pickPhotos(limit) {
    try {
        const { assets } = await launchImageLibraryAsync({
            mediaTypes: ['images'],
            allowsMultipleSelection: limit > 1,
            selectionLimit: limit,
            orderedSelection: true,
            quality: 0.9,
        });
        if (assets?.length > limit) toast(t('providers:photos.roomFor', { count: limit }), 'info');
        return assets?.slice(0, limit) ?? [];
    } catch {
        toast(t('providers:photos.cannotOpen'), 'danger');
        return [];
    }
}
