import { Icon } from './Icon';
import { Row } from './Layout';
import { styles } from './styles/InfoRow.styles';
import { Text } from './Text';

/** An icon and a line of text, with an optional `value` at the right. */
export function InfoRow({ icon, iconColor = 'primary', text, value, color = 'secondary' }) {
    return (
        <Row align="flex-start">
            {icon && <Icon name={icon} size={17} color={iconColor} style={styles.icon} />}
            <Text variant="small" color={color} style={styles.text}>
                {text}
            </Text>
            {value !== undefined && (
                <Text variant="small" style={styles.value}>
                    {value}
                </Text>
            )}
        </Row>
    );
}
