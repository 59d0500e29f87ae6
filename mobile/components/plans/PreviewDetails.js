import { formatCents } from '@packstring/rules/money';
import { useTranslation } from 'react-i18next';

import { InfoRow, Receipt, Stack } from '..';
import { formatDate } from '../../utils/format';
import { consequencesOf } from './consequences';
import { planName } from './wording';

/** The charge today, the next one, and all else that a request changes. */
export function PreviewDetails({ preview, request, plans }) {
    const { t } = useTranslation('plans', { keyPrefix: 'preview' });
    const { kind, chargeCents, after } = preview;
    const date = formatDate(after.renewsAt);
    const line = {
        label: t(kind === 'upgrade' ? 'difference' : 'month', { plan: planName(after.plan) }),
        detail: t('until', { date }),
        cents: chargeCents,
    };
    const next = after.subscriptionStatus === 'past_due' ? t('stillOwed') : t('nextCharge', { date });
    return (
        <>
            <Receipt
                lines={[chargeCents > 0 ? line : { label: t('free'), cents: 0 }]}
                totalLabel={t('today')}
                totalCents={chargeCents}
            >
                {after.renewsAt ? (
                    <InfoRow text={next} value={formatCents(after.renewalCents)} />
                ) : (
                    <InfoRow text={t('noMoreCharges')} />
                )}
            </Receipt>
            <Stack gap="sm">
                {consequencesOf(preview, request, plans).map((consequence) => (
                    <InfoRow key={consequence.text} color="text" {...consequence} />
                ))}
            </Stack>
        </>
    );
}
