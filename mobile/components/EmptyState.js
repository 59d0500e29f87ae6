import { Button } from './Button';
import { IconTile } from './Icon';
import { Stack } from './Layout';
import { styles } from './styles/EmptyState.styles';
import { Text } from './Text';

/** `action` holds a Button's props. */
export function EmptyState({ icon, title, hint, action, tone }) {
    return (
        <Stack style={styles.empty}>
            <IconTile name={icon} tone={tone} size={72} round />
            <Text variant="title" center heading>
                {title}
            </Text>
            {hint ? (
                <Text color="secondary" center>
                    {hint}
                </Text>
            ) : null}
            {action && <Button style={styles.action} {...action} />}
        </Stack>
    );
}
