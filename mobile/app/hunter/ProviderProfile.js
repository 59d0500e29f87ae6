import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { invalidate } from '../../api/queryClient';
import { listingOf, useProvider } from '../../api/storefront';
import { Screen, Stack } from '../../components';
import { FinishPaying } from '../../components/booking';
import { MessageButton, ReportButton, ReviewList } from '../../components/messages';
import {
    About,
    Availability,
    BookBar,
    Gallery,
    IdentityCard,
    PreviewNote,
    ProviderState,
    ServiceList,
} from '../../components/profile';
import { space } from '../../constants/theme';
import { useDraft } from '../../hooks/useDraft';
import { useCalendarWatch } from '../../hooks/useSocket';
import { useUser } from '../../stores/session';

export default function ProviderProfile({ navigation, route }) {
    const { t } = useTranslation('hunter');
    const { providerId } = route.params;
    const query = useProvider(providerId);
    const { listing, isOwn } = listingOf(query, useUser());
    const draft = useDraft(listing);
    const scroller = useRef(null);
    const heightAboveCalendar = useRef(0);
    useCalendarWatch(draft && providerId);

    function seeDates(serviceId) {
        if (serviceId) draft?.chooseService(serviceId);
        scroller.current.scrollTo({ y: heightAboveCalendar.current + space.xl });
    }

    const book = () => navigation.navigate('Booking', { providerId });
    return (
        <Screen
            compact
            title={listing?.businessName ?? t('profile.title')}
            scrollRef={scroller}
            onRefresh={() => invalidate('profile', 'calendar')}
            footer={
                draft && <BookBar provider={listing} draft={draft} isOwn={isOwn} onSeeDates={seeDates} onBook={book} />
            }
        >
            <ProviderState query={query}>
                {(provider) => (
                    <>
                        <Stack onLayout={(event) => (heightAboveCalendar.current = event.nativeEvent.layout.height)}>
                            {isOwn && <PreviewNote listed={provider.listed} />}
                            <FinishPaying providerId={providerId} />
                            <Gallery provider={provider} />
                            <IdentityCard provider={provider}>
                                {!isOwn && <MessageButton providerId={providerId} />}
                            </IdentityCard>
                            <About bio={provider.bio} />
                            <ServiceList services={provider.services} onSeeDates={draft && seeDates} />
                        </Stack>
                        {draft && <Availability provider={provider} draft={draft} />}
                        <ReviewList
                            providerId={providerId}
                            ratingAvg={provider.ratingAvg}
                            ratingCount={provider.ratingCount}
                        />
                        {!isOwn && <ReportButton providerId={providerId} />}
                    </>
                )}
            </ProviderState>
        </Screen>
    );
}
