import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useHolds } from '../../api/bookings';
import { tones } from '../../constants/theme';
import { useBookingStatus } from '../../hooks/useBookingStatus';
import { Icon, Stack, Text, Touchable } from '..';
import { styles } from './styles/FinishPaying.styles';

const { color } = tones.waiting;

function HoldRow({ hold }) {
    const { t } = useTranslation('hunter');
    const navigation = useNavigation();
    const { status, timeLeft } = useBookingStatus(hold);
    if (status !== 'held') return null;
    const title = t(hold.paymentState === 'pending' ? 'payment.pending.title' : 'hold.finishPaying');
    const subject = `${hold.serviceTitle} · ${hold.businessName}`;
    return (
        <Touchable
            aria-label={`${title}: ${subject}`}
            onPress={() => navigation.navigate('BookingDetail', { bookingId: hold.id })}
            style={styles.row}
        >
            <Icon name="time" size={24} color={color} />
            <Stack gap="none" fill>
                <Text variant="cardTitle" color={color}>
                    {title}
                </Text>
                <Text variant="small" color={color} numberOfLines={1}>
                    {subject}
                </Text>
            </Stack>
            <Text variant="amount" color={color}>
                {timeLeft}
            </Text>
            <Icon name="chevron-forward" color={color} />
        </Touchable>
    );
}

/** A row for each live hold, or for those with one provider, that leads to its payment sheet. It is light enough for Explore. */
export function FinishPaying({ providerId }) {
    return useHolds()
        .filter((hold) => !providerId || hold.providerId === providerId)
        .map((hold) => <HoldRow key={hold.id} hold={hold} />);
}
