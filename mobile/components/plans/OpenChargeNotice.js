import { formatCents } from '@packstring/rules/money';
import { useTranslation } from 'react-i18next';

import { NoticeBox } from '..';
import { planName } from './wording';

/** A payment that has neither gone through nor failed. An upgrade that waits for one can be called off. */
export function OpenChargeNotice({ status, onRequest }) {
    const { t } = useTranslation('plans', { keyPrefix: 'openCharge' });
    if (!status.openCharge) return null;
    const { kind, plan, amountCents } = status.openCharge;
    const keep = {
        label: t('stay', { plan: planName(status.plan) }),
        onPress: () => onRequest({ action: 'change', plan: status.plan }),
    };
    return (
        <NoticeBox
            tone="waiting"
            title={t('title', { amount: formatCents(amountCents) })}
            message={t(kind === 'renewal' ? 'renewal' : 'newPlan', { plan: planName(plan) })}
            action={kind === 'upgrade' ? keep : undefined}
        />
    );
}
