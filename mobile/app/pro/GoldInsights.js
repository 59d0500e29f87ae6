import { MINUTE } from '@packstring/rules/durations';
import { inZone } from '@packstring/rules/localTime';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useInsights } from '../../api/providers';
import { invalidate } from '../../api/queryClient';
import { Card, EmptyState, IconButton, QueryState, Row, Screen, StatTile, Text } from '../../components';
import { MonthChart } from '../../components/charts';
import { GoldOnly } from '../../components/gold/GoldOnly';
import { useServerNow } from '../../hooks/useServerNow';

const MEASURES = { views: 'eye-outline', websiteTaps: 'open-outline' };

const formatCount = (count) => count.toLocaleString('en-US');

function YearOfVisits({ year, months }) {
    const { t } = useTranslation('gold', { keyPrefix: 'insights' });
    const measures = Object.entries(MEASURES).map(([name, icon]) => {
        const values = months.map((month) => month[name]);
        return { label: t(name), icon, values, total: values.reduce((sum, value) => sum + value) };
    });
    if (measures.every(({ total }) => total === 0))
        return <EmptyState icon="bar-chart-outline" title={t('empty', { year })} hint={t('emptyHint')} />;
    return (
        <>
            <Row wrap>
                {measures.map(({ label, icon, total }) => (
                    <StatTile key={label} label={label} icon={icon} value={formatCount(total)} />
                ))}
            </Row>
            {measures.map(({ label, values }) => (
                <Card key={label}>
                    <Text variant="cardTitle" heading>
                        {t('byMonth', { measure: label })}
                    </Text>
                    <MonthChart label={label} values={values} format={formatCount} />
                </Card>
            ))}
            <Text variant="small" color="secondary">
                {t('counting')}
            </Text>
        </>
    );
}

function Insights({ profile: { timeZone, createdAt } }) {
    const { t } = useTranslation('gold', { keyPrefix: 'insights' });
    const thisYear = inZone(useServerNow(MINUTE), timeZone).year();
    const [chosenYear, setYear] = useState(null);
    const year = chosenYear ?? thisYear;
    const query = useInsights(year);
    const firstYear = query.data?.firstYear ?? inZone(createdAt, timeZone).year();
    return (
        <Screen title={t('title')} onRefresh={() => invalidate('profile')}>
            <Row spread>
                <IconButton
                    icon="chevron-back"
                    label={t('earlier')}
                    disabled={year <= firstYear}
                    onPress={() => setYear(year - 1)}
                />
                <Text variant="title" aria-live="polite">
                    {year}
                </Text>
                <IconButton
                    icon="chevron-forward"
                    label={t('later')}
                    disabled={year >= thisYear}
                    onPress={() => setYear(year + 1)}
                />
            </Row>
            <QueryState query={query}>{(insights) => <YearOfVisits {...insights} />}</QueryState>
        </Screen>
    );
}

export default function GoldInsights() {
    const { t } = useTranslation('gold');
    return <GoldOnly title={t('insights.title')}>{(profile) => <Insights profile={profile} />}</GoldOnly>;
}
