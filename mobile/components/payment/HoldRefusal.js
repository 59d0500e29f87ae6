import { formatCents } from '@packstring/rules/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useHolds } from '../../api/bookings';
import { openTab } from '../../app/navigation/navigationRef';
import { useGivingUp } from '../../hooks/useCancelling';
import { formatWhen } from '../../utils/bookingText';
import { formatTime } from '../../utils/format';
import { Button, OfflineNote, Panel, Row, Text } from '..';
import { Outcome } from './Outcome';

function OtherHold({ hold, onFinish }) {
    const { t } = useTranslation('hunter');
    const givingUp = useGivingUp(hold);
    return (
        <Panel>
            <Text variant="strong">{hold.serviceTitle}</Text>
            <Text variant="small" color="secondary">
                {hold.businessName} · {formatWhen(hold)}
            </Text>
            <Row wrap>
                <Button small variant="secondary" label={t('hold.finishPaying')} onPress={onFinish} />
                <Button
                    small
                    variant="link"
                    label={t('giveUp.action')}
                    needsSignal
                    loading={givingUp.isPending}
                    onPress={givingUp.giveUp}
                />
            </Row>
        </Panel>
    );
}

/** Why the slots could not be held, and the way forward from each cause. The draft is untouched. */
export function HoldRefusal({ checkout, providerId, onChooseAgain }) {
    const { t } = useTranslation('hunter');
    const navigation = useNavigation();
    const holds = useHolds();
    const { error, order } = checkout.refusal;
    const holding = (changes) => ({
        needsSignal: true,
        loading: checkout.isPlacing,
        onPress: () => checkout.hold({ ...order, ...changes }),
    });
    const leavingTo = (go) => () => {
        checkout.close();
        go();
    };

    const ways = {
        slot_unavailable: { icon: 'calendar-clear-outline', onPress: onChooseAgain },
        price_changed: {
            icon: 'pricetag-outline',
            tone: 'waiting',
            ...holding({ expectedSubtotalCents: error.subtotalCents }),
        },
        too_many_holds: { icon: 'layers-outline', tone: 'waiting', ...holding() },
        payment_under_way: { icon: 'card-outline', tone: 'waiting', onPress: () => checkout.resume(error.bookingId) },
        books_on_website: {
            icon: 'globe-outline',
            tone: 'info',
            onPress: leavingTo(() => navigation.popTo('ProviderProfile', { providerId })),
        },
        not_found: { icon: 'eye-off-outline', onPress: leavingTo(() => openTab('Explore')) },
        invalid_input: { icon: 'create-outline', onPress: onChooseAgain },
        other: { icon: 'alert-circle-outline', ...holding() },
    };
    const cause = error.code in ways ? error.code : 'other';
    const { icon, tone, ...button } = ways[cause];
    const say = (part) =>
        t(`refusals.${cause}.${part}`, {
            reason: error.message,
            before: formatCents(order.expectedSubtotalCents),
            now: formatCents(error.subtotalCents ?? 0),
            retryAt: error.retryAt && formatTime(error.retryAt),
        });

    return (
        <>
            <Outcome icon={icon} tone={tone} title={say('title')} message={say('message')} />
            {cause === 'too_many_holds' &&
                holds.map((hold) => (
                    <OtherHold
                        key={hold.id}
                        hold={hold}
                        onFinish={leavingTo(() => navigation.push('BookingDetail', { bookingId: hold.id }))}
                    />
                ))}
            {button.needsSignal && <OfflineNote message={t('offline.booking')} />}
            <Button label={say('action')} {...button} />
        </>
    );
}
