import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlanStatus } from '../../api/billing';
import { invalidate } from '../../api/queryClient';
import { Button, OfflineNote, Screen, Section } from '../../components';
import { WithProfile } from '../../components/business/WithProfile';
import { BillingHistory } from '../../components/plans/BillingHistory';
import { NextSteps } from '../../components/plans/NextSteps';
import { OpenChargeNotice } from '../../components/plans/OpenChargeNotice';
import { PlanAdviser } from '../../components/plans/PlanAdviser';
import { PlanCards } from '../../components/plans/PlanCards';
import { PlanDesk } from '../../components/plans/PlanDesk';
import { RenewalBox } from '../../components/plans/RenewalBox';

const canCancel = ({ subscriptionStatus, endsAt }) =>
    subscriptionStatus === 'past_due' || (subscriptionStatus === 'active' && !endsAt);

function Billing(desk) {
    const { t } = useTranslation('plans');
    return (
        <>
            <OfflineNote message={t('offline')} />
            <RenewalBox {...desk} />
            <OpenChargeNotice {...desk} />
            <NextSteps status={desk.status} />
            <Section title={t('cards.title')} icon="ribbon-outline">
                <PlanCards {...desk} />
            </Section>
            <PlanAdviser plans={desk.plans} />
            <BillingHistory />
            {canCancel(desk.status) && (
                <Button
                    needsSignal
                    variant="dangerQuiet"
                    label={t('cancelPlan')}
                    onPress={() => desk.onRequest({ action: 'cancel' })}
                />
            )}
        </>
    );
}

export default function PlanAndBilling() {
    const { t } = useTranslation('plans');
    const scrollRef = useRef(null);
    const { plan, nextPlan, endsAt, openCharge } = usePlanStatus().data ?? {};

    // A change is asked for far down the screen, and its result and next steps are at the top.
    useEffect(() => {
        scrollRef.current?.scrollTo({ y: 0, animated: false });
    }, [plan, nextPlan, endsAt, openCharge?.plan]);

    return (
        <WithProfile title={t('title')}>
            {() => (
                <Screen title={t('title')} scrollRef={scrollRef} onRefresh={() => invalidate('billing')}>
                    <PlanDesk>{(desk) => <Billing {...desk} />}</PlanDesk>
                </Screen>
            )}
        </WithProfile>
    );
}
