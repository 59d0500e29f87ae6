import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { styles } from './styles/Section.styles';
import { Text } from './Text';

/** A heading with an icon, an optional `action` at its right, and its content below. */
export function Section({ title, icon, action, children }) {
    return (
        <Stack style={styles.section}>
            <Row>
                {icon && <Icon name={icon} color="primary" />}
                <Text variant="title" heading style={styles.title}>
                    {title}
                </Text>
                {action}
            </Row>
            {children}
        </Stack>
    );
}
