import { Button } from './Button';
import { Row, Stack } from './Layout';
import { styles } from './styles/TotalBar.styles';
import { Text } from './Text';

/** For a Screen's footer: a figure at left, and at right a Button with the props in `action`. */
export function TotalBar({ label, value, action }) {
    return (
        <Row gap="md" wrap>
            <Stack gap="none" style={styles.total}>
                <Text variant="caption" color="secondary">
                    {label}
                </Text>
                <Text variant="figure" aria-live="polite">
                    {value}
                </Text>
            </Stack>
            <Button style={styles.button} {...action} />
        </Row>
    );
}
