import { Avatar, Icon, Photo, Row, Stack, Text } from '..';
import { styles } from './styles/Counterpart.styles';

/** The service, and whom the booking is with: the business for a hunter, and the hunter for a provider. */
export function Counterpart({ booking, chevron }) {
    const isSelling = booking.side === 'provider';
    return (
        <Row gap="md">
            {isSelling ? (
                <Avatar name={booking.hunterName ?? ''} size={52} />
            ) : (
                <Photo url={booking.photoUrl} size="list" seed={booking.providerId} style={styles.photo} />
            )}
            <Stack gap="none" fill>
                <Text variant="cardTitle">{booking.serviceTitle}</Text>
                <Text variant="small" color="secondary">
                    {isSelling ? booking.hunterName : booking.businessName}
                </Text>
            </Stack>
            {chevron && <Icon name="chevron-forward" color="muted" />}
        </Row>
    );
}
