import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOpenConversation } from '../../api/conversations';
import { toastError } from '../../stores/overlays';
import { Button } from '..';

/** Opens the thread with a provider, or with the other side of a booking. Other props go to the Button. */
export function MessageButton({ providerId, bookingId, ...button }) {
    const { t } = useTranslation('messages');
    const navigation = useNavigation();
    const opening = useOpenConversation();

    const open = () =>
        opening.mutate(bookingId ? { bookingId } : { providerId }, {
            onSuccess: ({ id }) => navigation.navigate('Thread', { conversationId: id }),
            onError: toastError,
        });

    return (
        <Button
            label={t('message')}
            icon="chatbubble-outline"
            variant="secondary"
            needsSignal
            loading={opening.isPending}
            onPress={open}
            {...button}
        />
    );
}
