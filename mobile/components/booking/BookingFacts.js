import { useTranslation } from 'react-i18next';

import { formatParty, formatSlot } from '../../utils/bookingText';
import { Card, Panel, Text } from '..';

function Fact({ label, text }) {
    if (!text) return null;
    return (
        <Panel label={label}>
            <Text selectable>{text}</Text>
        </Panel>
    );
}

/** When, where to meet, how many and the hunter's notes. Children are further Panels. */
export function BookingFacts({ booking, children }) {
    const { t } = useTranslation('hunter');
    const isUnwritten = booking.status === 'confirmed' && booking.side === 'hunter';
    return (
        <Card>
            <Panel label={t('detail.when')}>
                {booking.lines.map((line) => (
                    <Text key={line.slotId} variant="strong">
                        {formatSlot(line, booking.timeZone)}
                    </Text>
                ))}
            </Panel>
            <Fact
                label={t('detail.meeting')}
                text={booking.meetingInstructions || (isUnwritten && t('detail.askWhere'))}
            />
            <Fact label={t(booking.priceUnit === 'item' ? 'party.items' : 'party.size')} text={formatParty(booking)} />
            <Fact label={t(`detail.notes.${booking.side}`)} text={booking.notes} />
            <Fact label={t('detail.cancelReason')} text={booking.cancelReason} />
            {children}
        </Card>
    );
}
