import { useTranslation } from 'react-i18next';

import { Text } from '..';
import { useServerFacts } from '../../api/account';

/** Goes wherever money is taken, and shows only while the server's gateway moves none. */
export function TestMoneyNote() {
    const { t } = useTranslation('plans');
    if (useServerFacts()?.movesRealMoney !== false) return null;
    return (
        <Text variant="small" color="muted" center>
            {t('testMoney')}
        </Text>
    );
}
