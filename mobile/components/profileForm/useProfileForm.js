import { profile } from '@packstring/rules/schemas/providers';

import { useFindTimeZone } from '../../api/providers';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';
import { useSchemaForm } from '../form';

/** The profile's fields by section, each with its value for a new business. */
export const PROFILE_SECTIONS = {
    basics: { businessName: '', categories: [] },
    area: { baseLat: null, baseLng: null, baseLabel: '', timeZone: undefined, serviceRadiusMiles: 50 },
    story: { bio: '', photos: [], websiteUrl: '', licenceNumber: '' },
};

// The picker's label may give the exact spot, so it stays in the form. The server names the town that hunters see.
const isSent = ([field]) => field !== 'baseLabel';

const EDIT = { shouldDirty: true, shouldValidate: true };

/** A form of these sections, filled from `known`. It `isWaiting` while a photo or the base's zone is on its way. */
export function useProfileForm(sections, known) {
    const blanks = sections.flatMap((section) => Object.entries(PROFILE_SECTIONS[section]));
    const form = useSchemaForm(
        profile.pick(Object.fromEntries(blanks.filter(isSent).map(([field]) => [field, true]))),
        Object.fromEntries(blanks.map(([field, blank]) => [field, known[field] ?? blank])),
    );
    const uploader = usePhotoUploads((url) => form.setValue('photos', [...form.getValues('photos'), url], EDIT));
    const findZone = useFindTimeZone();

    function chooseBase(place) {
        form.setValue('baseLabel', place.label, EDIT);
        form.setValue('baseLng', place.lng, EDIT);
        form.setValue('baseLat', place.lat, EDIT);
        findZone.mutate(place, { onSuccess: ({ timeZone }) => form.setValue('timeZone', timeZone, EDIT) });
    }

    return { ...form, uploader, chooseBase, isWaiting: uploader.isUploading || findZone.isPending };
}
