import { formatCents } from '@packstring/rules/money';
import { t } from 'i18next';

export const planName = (plan) => t(`planNames.${plan}`);

export const dollars = (cents) => formatCents(cents, { short: true });

/** `$5 + 5% on each booking`, from a PlanConfig row. */
export function describeFee({ flatFeeCents, percentBps }) {
    const parts = [flatFeeCents > 0 && dollars(flatFeeCents), percentBps > 0 && `${percentBps / 100}%`].filter(Boolean);
    return parts.length > 0 ? t('plans:fee.each', { fee: parts.join(' + ') }) : t('plans:fee.none');
}
