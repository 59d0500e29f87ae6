import { useTranslation } from 'react-i18next';

import { Button, OfflineNote } from '..';
import { toast } from '../../stores/overlays';
import { FormError } from '../form';
import { Sheet } from '../sheet';
import { ServiceFields } from './ServiceFields';
import { useServiceForm } from './useServiceForm';

export function ServiceSheet({ profile, service, onClose }) {
    const { t } = useTranslation('providers');

    function onSaved() {
        toast(t('services.saved'));
        onClose();
    }

    const form = useServiceForm({ profile, service, onSaved });
    return (
        <Sheet
            title={t(form.isNew ? 'services.new' : 'services.edit')}
            dirty={form.isDirty}
            locked={form.isSubmitting}
            onClose={onClose}
        >
            <ServiceFields form={form} />
            <FormError control={form.control} />
            <OfflineNote />
            <Button needsSignal label={t('services.save')} loading={form.isSubmitting} onPress={form.save} />
        </Sheet>
    );
}
