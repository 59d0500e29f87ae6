import { LIMITS } from '@packstring/rules/limits';
import { formatCents } from '@packstring/rules/money';
import { cents } from '@packstring/rules/schemas/fields';
import { priceProblem, workedExample } from '@packstring/rules/services';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NoticeBox, Receipt, Text } from '..';
import { usePlans } from '../../api/billing';
import { formatRate } from '../../utils/format';

/** What a typical booking at the typed price comes to, and what is left of it on the provider's plan. */
export function WorkedTotal({ control, planName }) {
    const { t } = useTranslation('providers');
    const [priceUnit, priceCents, maxPartySize] = useWatch({
        control,
        name: ['priceUnit', 'priceCents', 'maxPartySize'],
    });
    const plan = usePlans().data?.find((config) => config.plan === planName);
    const service = { priceUnit, priceCents, maxPartySize: Number.isInteger(maxPartySize) ? maxPartySize : null };
    if (!plan || !cents.safeParse(priceCents).success || priceProblem(service)) return null;
    if (!plan.inAppBooking)
        return <NoticeBox message={t('worked.gold', { rate: formatRate(priceCents, priceUnit) })} />;

    const { count, fewest, subtotalCents, feeCents, netCents } = workedExample(service, plan);
    const dollars = (amount) => formatCents(amount, { short: true });
    const lines = [
        {
            label: t('worked.hunterPays'),
            detail: t(`worked.order.${priceUnit}`, { count, price: dollars(priceCents) }),
            cents: subtotalCents,
        },
        {
            label: t('worked.fee', { plan: t(`planNames.${planName}`) }),
            detail: t(plan.percentBps ? 'worked.flatAndShare' : 'worked.flatOnly', {
                flat: dollars(plan.flatFeeCents),
                percent: plan.percentBps / 100,
            }),
            cents: -feeCents,
        },
    ];
    return (
        <Receipt title={t('worked.title')} lines={lines} totalCents={netCents} totalLabel={t('worked.youReceive')}>
            {fewest > 1 && (
                <Text variant="small" color="secondary">
                    {t('worked.fewest', { fewest, minimum: dollars(LIMITS.minSubtotalCents) })}
                </Text>
            )}
        </Receipt>
    );
}
