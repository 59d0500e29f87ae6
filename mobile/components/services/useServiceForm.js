import { service as schema } from '@packstring/rules/schemas/services';

import { useSaveService } from '../../api/providers';
import { useSchemaForm } from '../form';

const BLANK = {
    title: '',
    priceUnit: 'day',
    priceCents: null,
    durationHours: null,
    included: '',
    notIncluded: '',
    meetingInstructions: '',
    maxPartySize: null,
    resource: '',
    active: true,
};

/** The form of `service`, or of a new one when that has no id. `save` is the press handler of its button. */
export function useServiceForm({ profile, service = {}, onSaved }) {
    const form = useSchemaForm(schema, {
        ...BLANK,
        category: profile.categories[0],
        ...service,
        resource: service.resource ?? '',
    });
    const saveService = useSaveService();
    const save = form.submit(async (values) => {
        await saveService.mutateAsync({ ...values, id: service.id });
        onSaved?.();
    });
    return { ...form, save, profile, isNew: !service.id };
}
