import { MINUTE } from '@packstring/rules/durations';
import { addDays, toLocalDate } from '@packstring/rules/localTime';
import { localDate } from '@packstring/rules/schemas/fields';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnProfile, useOwnServices } from '../../api/providers';
import { invalidate } from '../../api/queryClient';
import { Button, EmptyState, OfflineNote, QueryPlaceholder, Row, Screen } from '../../components';
import { AddBlocksSheet, CalendarBoard, formatZone, GoldNotice, RangeSheet } from '../../components/availability';
import { useServerNow } from '../../hooks/useServerNow';
import { useCalendarWatch } from '../../hooks/useSocket';
import { styles } from './styles/ProCalendar.styles';

function Calendar({ profile, services, params = {} }) {
    const { t } = useTranslation('calendar');
    const { timeZone } = profile;
    const today = toLocalDate(useServerNow(MINUTE), timeZone);
    const [date, setDate] = useState(localDate.safeParse(params.date).data ?? today);
    const [serviceId, setServiceId] = useState(null);
    const [sheet, setSheet] = useState(null);
    const scroller = useRef(null);
    useCalendarWatch(profile.id);

    const firstUsefulDate = date < today ? today : date;
    const sheetProps = { services, serviceId, timeZone, onClose: () => setSheet(null) };

    function showAdded(slot) {
        setSheet(null);
        setDate(slot.startLocal.slice(0, 10));
        if (serviceId) setServiceId(slot.serviceId);
    }

    const footer = profile.plan !== 'gold' && (
        <>
            <OfflineNote message={t('offline.edits')} />
            <Row align="stretch">
                <Button variant="secondary" label={t('range.open')} needsSignal onPress={() => setSheet('range')} />
                <Button label={t('add')} needsSignal style={styles.mainAction} onPress={() => setSheet('add')} />
            </Row>
        </>
    );

    return (
        <Screen
            compact
            title={t('title')}
            subtitle={formatZone(timeZone, date)}
            footer={footer}
            scrollRef={scroller}
            onRefresh={() => invalidate('calendar', 'bookings')}
        >
            <GoldNotice profile={profile} startsReviewing={params.review} />
            <CalendarBoard
                profile={profile}
                services={services}
                date={date}
                today={today}
                serviceId={serviceId}
                onDateChange={setDate}
                onServiceChange={setServiceId}
                scrollTo={(y) => scroller.current?.scrollTo({ y })}
            />
            {sheet === 'add' && <AddBlocksSheet {...sheetProps} date={firstUsefulDate} onAdded={showAdded} />}
            {sheet === 'range' && (
                <RangeSheet {...sheetProps} range={{ from: firstUsefulDate, to: addDays(firstUsefulDate, 6) }} />
            )}
        </Screen>
    );
}

export default function ProCalendar({ navigation, route }) {
    const { t } = useTranslation('calendar');
    const profile = useOwnProfile();
    const services = useOwnServices({ enabled: Boolean(profile.data) });
    if (profile.data && services.data?.length > 0) {
        return <Calendar profile={profile.data} services={services.data} params={route.params} />;
    }

    const [query, step, screen] = profile.data
        ? [services, 'service', 'ProServices']
        : [profile, 'profile', 'ProOnboarding'];
    return (
        <Screen compact title={t('title')}>
            {query.data === undefined ? (
                <QueryPlaceholder query={query} />
            ) : (
                <EmptyState
                    icon="calendar-outline"
                    title={t(`needs.${step}.title`)}
                    hint={t(`needs.${step}.hint`)}
                    action={{ label: t(`needs.${step}.action`), onPress: () => navigation.navigate(screen) }}
                />
            )}
        </Screen>
    );
}
