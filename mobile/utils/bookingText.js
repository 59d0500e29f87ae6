import { formatCents } from '@packstring/rules/money';
import { t } from 'i18next';

import { formatDay, formatSpan } from './format';

/** `3 people` or `2 items` */
export const formatParty = ({ priceUnit, quantity }) =>
    t(priceUnit === 'item' ? 'hunter:counts.item' : 'hunter:counts.person', { count: quantity });

/** The times of a booking's one slot, or how many days it has and their first and last. */
export function formatWhen({ lines, timeZone }) {
    if (lines.length === 1) return formatSpan(lines[0], timeZone);
    const [first, last] = [lines[0], lines.at(-1)].map(({ start }) => formatDay(start, timeZone));
    return t('hunter:daysBetween', { count: lines.length, first, last });
}

/** A Receipt's lines as quantity × rate, with the days of one rate counted together. */
export function receiptLines({ lines, priceUnit, serviceTitle }) {
    return [...new Set(lines.map((line) => line.rateCents))].map((rateCents) => {
        const alike = lines.filter((line) => line.rateCents === rateCents);
        const sumOf = (field) => alike.reduce((sum, line) => sum + line[field], 0);
        const detail =
            priceUnit === 'flat'
                ? t('priceUnits.flat')
                : `${t(`hunter:counts.${priceUnit}`, { count: sumOf('quantity') })} × ${formatCents(rateCents)}`;
        return { label: serviceTitle, detail, cents: sumOf('amountCents') };
    });
}
