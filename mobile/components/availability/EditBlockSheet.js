import { blockEdit } from '@packstring/rules/schemas/calendar';
import { useTranslation } from 'react-i18next';

import { useEditSlot } from '../../api/calendar';
import { toast } from '../../stores/overlays';
import { useSchemaForm } from '../form';
import { Sheet } from '../sheet';
import { BlockFields } from './BlockFields';
import { SaveButton } from './SaveButton';

export function EditBlockSheet({ slot, timeZone, onClose }) {
    const { t } = useTranslation('calendar');
    const edit = useEditSlot();
    const { id, startLocal, endLocal, capacity, rateCents } = slot;
    const form = useSchemaForm(blockEdit, { startLocal, endLocal, capacity, rateCents });

    async function save(values) {
        await edit.mutateAsync({ id, ...values });
        toast(t('block.saved'));
        onClose();
    }

    return (
        <Sheet title={t('form.editTitle', { title: slot.serviceTitle })} dirty={form.isDirty} onClose={onClose}>
            <BlockFields control={form.control} service={slot} timeZone={timeZone} />
            <SaveButton control={form.control} label={t('actions.save')} onPress={form.submit(save)} />
        </Sheet>
    );
}
