import { formatCents } from '@packstring/rules/money';
import { LinearGradient } from 'expo-linear-gradient';
import moment from 'moment';
import { useTranslation } from 'react-i18next';

import { Card, Row, Section, Stack, StatTile, Text } from '..';
import { gradients } from '../../constants/theme';
import { MonthChart } from '../charts';
import { styles } from './styles/YearSummary.styles';

const SHORT_UNITS = [
    [1e6, 'M'],
    [1e3, 'k'],
];

function formatAxis(dollars) {
    const [size, unit] = SHORT_UNITS.find(([least]) => Math.abs(dollars) >= least) ?? [1, ''];
    return `${dollars < 0 ? '−' : ''}$${Math.abs(dollars) / size}${unit}`;
}

function MonthRow({ month }) {
    const { t } = useTranslation('sales');
    const parts = ['grossCents', 'refundCents', 'feeCents'].filter((figure) => month[figure] !== 0);
    return (
        <Stack accessible gap="none">
            <Row spread>
                <Text variant="strong">{moment(month.month, 'YYYY-MM').format('MMMM')}</Text>
                <Text variant="amount">{formatCents(month.netCents)}</Text>
            </Row>
            <Text variant="small" color="secondary">
                {parts.map((figure) => `${t(`figures.${figure}`)} ${formatCents(month[figure])}`).join(' · ')}
            </Text>
        </Stack>
    );
}

export function YearSummary({ sales: { year, months, totals } }) {
    const { t } = useTranslation('sales');
    const active = months.filter(({ grossCents, refundCents }) => grossCents + refundCents > 0);
    const tile = (figure) => ({ light: true, label: t(`figures.${figure}`), value: formatCents(totals[figure]) });
    return (
        <Stack>
            <LinearGradient accessible colors={gradients.primary} start={[0, 0]} end={[1, 1]} style={styles.hero}>
                <Text variant="label" color="white">
                    {t('netIn', { year })}
                </Text>
                <Text variant="headline" color="white" numberOfLines={1} adjustsFontSizeToFit>
                    {formatCents(totals.netCents)}
                </Text>
                <Text variant="small" color="white">
                    {t('netHint')}
                </Text>
            </LinearGradient>
            <Row wrap>
                <StatTile {...tile('grossCents')} style={styles.wholeRow} />
                <StatTile {...tile('refundCents')} />
                <StatTile {...tile('feeCents')} />
            </Row>
            {active.length > 0 && (
                <Section title={t('chart')} icon="stats-chart-outline">
                    <Card>
                        <Stack>
                            <MonthChart
                                label={t('chart')}
                                values={months.map(({ netCents }) => netCents / 100)}
                                format={(dollars) => formatCents(Math.round(dollars * 100))}
                                formatAxis={formatAxis}
                            />
                            {active.map((month) => (
                                <MonthRow key={month.month} month={month} />
                            ))}
                        </Stack>
                    </Card>
                </Section>
            )}
        </Stack>
    );
}
