import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, MenuGroup, MenuRow } from '..';
import { ReportSheet } from '../messages/ReportSheet';
import { Sheet } from '../sheet';
import { useBlocking } from './useBlocking';
import { nameOf } from './wording';

/** The button in the thread's banner, and its menu. */
export function ThreadOptions({ conversation }) {
    const { t } = useTranslation('messages');
    const navigation = useNavigation();
    const [sheet, setSheet] = useState(null);
    const { isBlocked, block, unblock } = useBlocking(conversation);
    const { id, providerId, other, closedBy } = conversation;
    const close = () => setSheet(null);

    function viewProfile() {
        close();
        navigation.navigate('ProviderProfile', { providerId });
    }

    async function toggleBlock() {
        await (isBlocked ? unblock() : block());
        close();
    }

    if (closedBy === 'account_deleted') return null;
    return (
        <>
            <IconButton
                onDark
                icon="ellipsis-horizontal"
                label={t('thread.options')}
                onPress={() => setSheet('menu')}
            />
            {sheet === 'menu' && (
                <Sheet title={nameOf(conversation)} onClose={close}>
                    <MenuGroup>
                        {other.hasProfile && (
                            <MenuRow icon="storefront-outline" label={t('thread.profile')} onPress={viewProfile} />
                        )}
                        <MenuRow
                            icon="flag-outline"
                            tone="waiting"
                            label={t('report.titles.thread')}
                            onPress={() => setSheet('report')}
                        />
                        <MenuRow
                            icon="ban"
                            tone="danger"
                            label={t(isBlocked ? 'thread.unblock' : 'thread.block')}
                            onPress={toggleBlock}
                        />
                    </MenuGroup>
                </Sheet>
            )}
            {sheet === 'report' && <ReportSheet kind="thread" id={id} onClose={close} />}
        </>
    );
}
