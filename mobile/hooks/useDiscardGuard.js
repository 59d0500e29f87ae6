import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useRef } from 'react';

import { confirm } from '../stores/overlays';

export const confirmDiscard = () =>
    confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.keep'),
        danger: true,
    });

/** Asks before the screen is left while `dirty`. Gives a function to call just before leaving on purpose, after a save. */
export function useDiscardGuard(dirty) {
    const navigation = useNavigation();
    const allowed = useRef(false);
    usePreventRemove(dirty, async ({ data }) => {
        if (allowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
    });
    return () => {
        allowed.current = true;
    };
}
