import { formatCents } from '@packstring/rules/money';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { Row, Stack } from './Layout';
import { styles } from './styles/Receipt.styles';
import { Text } from './Text';

/** `lines` are `{ label, detail?, cents }`. Children go under the total. */
export function Receipt({ title, lines, totalCents, totalLabel, children }) {
    const { t } = useTranslation();
    return (
        <Stack style={styles.receipt}>
            {title ? (
                <Text variant="label" color="secondary">
                    {title}
                </Text>
            ) : null}
            {lines.map((line, index) => (
                <Row key={index} gap="md" align="flex-start">
                    <Stack gap="none" fill>
                        <Text>{line.label}</Text>
                        {line.detail ? (
                            <Text variant="small" color="muted">
                                {line.detail}
                            </Text>
                        ) : null}
                    </Stack>
                    <Text variant="amount">{formatCents(line.cents)}</Text>
                </Row>
            ))}
            <Divider bold />
            <Row spread wrap>
                <Text variant="cardTitle">{totalLabel ?? t('total')}</Text>
                <Text variant="figure" color="primary">
                    {formatCents(totalCents)}
                </Text>
            </Row>
            {children}
        </Stack>
    );
}
