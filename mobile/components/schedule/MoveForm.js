import { moveProblem } from '@packstring/rules/moves';
import { toggleSlot } from '@packstring/rules/selection';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMoveStep } from '../../api/schedules';
import { useCalendarWatch } from '../../hooks/useSocket';
import { formatSpan } from '../../utils/format';
import { Button, Card, Screen, SwitchRow, Text } from '..';
import { SlotCalendar } from '../slots/SlotCalendar';
import { MoveTerms } from './MoveTerms';

/** Picks as many slots as the booking has. A booking of several days may keep some of them. */
export function MoveForm({ booking, service }) {
    const { t } = useTranslation('moves');
    const navigation = useNavigation();
    const { id: bookingId, lines, timeZone, quantity, priceUnit } = booking;
    const [chosen, setChosen] = useState([]);
    const proposing = useMoveStep(booking);
    useCalendarWatch(booking.providerId);

    const slotIds = chosen.map(({ id }) => id);
    const toggle = (slot) => setChosen(toggleSlot(lines.length > 1 ? priceUnit : 'flat', chosen, slot));
    const problem = moveProblem(booking, slotIds);
    const detail = booking.side === 'hunter' ? 'BookingDetail' : 'ProBookingDetail';
    const footer = (
        <>
            <Text variant="small" color="muted" center>
                {problem?.message ?? formatSpan({ start: chosen[0].start, end: chosen.at(-1).end }, timeZone)}
            </Text>
            <Button
                label={t('propose')}
                needsSignal
                disabled={Boolean(problem)}
                loading={proposing.isPending}
                onPress={() =>
                    proposing.mutate({ slotIds }, { onSuccess: () => navigation.popTo(detail, { bookingId }) })
                }
            />
        </>
    );
    return (
        <Screen compact title={t('title')} subtitle={booking.serviceTitle} footer={footer}>
            <Card>
                <Text variant="strong">{t('current', { dates: formatSpan(booking, timeZone) })}</Text>
                {lines.length > 1 &&
                    lines.map(({ slotId: id, start, end }) => (
                        <SwitchRow
                            key={id}
                            label={t('keep', { dates: formatSpan({ start, end }, timeZone) })}
                            value={slotIds.includes(id)}
                            onChange={() => toggle({ id, start, end })}
                        />
                    ))}
            </Card>
            <SlotCalendar service={service} timeZone={timeZone} quantity={quantity} chosen={chosen} onToggle={toggle} />
            {chosen.length > 0 && (
                <Card>
                    <MoveTerms booking={booking} spans={chosen} />
                </Card>
            )}
        </Screen>
    );
}
