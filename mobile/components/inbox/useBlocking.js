import { useTranslation } from 'react-i18next';

import { useSetBlocked } from '../../api/conversations';
import { confirm, toastError } from '../../stores/overlays';
import { nameOf } from './wording';

export function useBlocking(conversation) {
    const { t } = useTranslation('messages');
    const { mutate } = useSetBlocked(conversation.id);
    return {
        isBlocked: conversation.closedBy === 'blocked_by_you',
        unblock: () => mutate(false, { onError: toastError }),
        async block() {
            const agreed = await confirm({
                title: t('thread.blockTitle', { name: nameOf(conversation) }),
                message: t('thread.blockMessage'),
                confirmLabel: t('thread.block'),
                icon: 'ban',
                danger: true,
            });
            if (agreed) mutate(true, { onError: toastError });
        },
    };
}
