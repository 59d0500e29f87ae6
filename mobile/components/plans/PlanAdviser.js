import { breakEvenCents } from '@packstring/rules/planAdvice';
import { configOf } from '@packstring/rules/plans';
import { salesFigures } from '@packstring/rules/schemas/plans';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Section, Segmented, Text } from '..';
import { useRecentSales } from '../../api/billing';
import { MoneyField, NumberField, useSchemaForm } from '../form';
import { CostBars } from './CostBars';
import { dollars } from './wording';

function TypedFigures({ plans }) {
    const { t } = useTranslation('plans', { keyPrefix: 'adviser' });
    const { control } = useSchemaForm(salesFigures, { salesCents: null, bookings: 1 }, { mode: 'onTouched' });
    const { data: figures } = salesFigures.safeParse(useWatch({ control }));
    const hasFigures = figures && figures.salesCents !== null && figures.bookings !== null;
    return (
        <>
            <MoneyField control={control} name="salesCents" label={t('sales')} />
            <NumberField control={control} name="bookings" label={t('bookings')} />
            {hasFigures && <CostBars plans={plans} sales={figures} />}
        </>
    );
}

/** What each plan would cost, from the provider's own sales or from typed figures. */
export function PlanAdviser({ plans }) {
    const { t } = useTranslation('plans', { keyPrefix: 'adviser' });
    const { data: sales } = useRecentSales();
    const [source, setSource] = useState('own');
    const hasSales = sales?.salesCents > 0;
    const breakEven = breakEvenCents(configOf(plans, 'bronze'), configOf(plans, 'silver'));
    return (
        <Section title={t('title')} icon="calculator-outline">
            <Card>
                {breakEven !== null && <Text>{t('breakEven', { sales: dollars(breakEven) })}</Text>}
                {hasSales && (
                    <Segmented
                        label={t('source')}
                        options={['own', 'typed'].map((value) => ({ value, label: t(value) }))}
                        value={source}
                        onChange={setSource}
                    />
                )}
                {hasSales && source === 'own' ? (
                    <>
                        <Text variant="small" color="secondary">
                            {t('basis', {
                                count: sales.months,
                                sales: dollars(sales.salesCents),
                                bookings: t('bookingCount', { count: sales.bookings }),
                            })}
                        </Text>
                        <CostBars plans={plans} sales={sales} />
                    </>
                ) : (
                    <TypedFigures plans={plans} />
                )}
            </Card>
        </Section>
    );
}
