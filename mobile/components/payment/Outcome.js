import { IconTile, Stack, Text } from '..';
import { styles } from './styles/Outcome.styles';

/** Why the payment cannot go on as it was. The ways forward go below it. */
export function Outcome({ icon, tone = 'danger', title, message }) {
    return (
        <Stack gap="sm" role="alert" aria-live="assertive" style={styles.outcome}>
            <IconTile name={icon} tone={tone} size={56} round />
            <Text variant="title" center>
                {title}
            </Text>
            <Text color="secondary" center>
                {message}
            </Text>
        </Stack>
    );
}
