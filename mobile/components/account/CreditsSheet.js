import { useTranslation } from 'react-i18next';

import { Panel, Text } from '..';
import { Sheet } from '../sheet';

export function CreditsSheet({ onClose }) {
    const { t } = useTranslation('account');
    return (
        <Sheet title={t('credits.row')} onClose={onClose}>
            {t('credits.entries', { returnObjects: true }).map(({ title, text }) => (
                <Panel key={title} label={title}>
                    <Text variant="small">{text}</Text>
                </Panel>
            ))}
        </Sheet>
    );
}
