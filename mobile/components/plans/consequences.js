import { formatCents } from '@packstring/rules/money';
import { configOf } from '@packstring/rules/plans';
import { t } from 'i18next';

import { formatDate } from '../../utils/format';
import { describeFee, planName } from './wording';

const line = (icon, key, values) => ({ icon, text: t(`plans:effects.${key}`, values) });

function ofEnding({ kind, before, after, bookingsKept }) {
    const dated = { plan: planName(before.plan), date: formatDate(after.endsAt) };
    return [
        kind === 'cancel' && line('calendar-outline', 'runsUntil', dated),
        line('eye-off-outline', kind === 'cancel' ? 'hiddenThen' : 'hiddenNow'),
        bookingsKept > 0 && line('checkmark-done-outline', 'bookingsKept', { count: bookingsKept }),
        kind === 'cancel' && line('arrow-undo-outline', 'canResume', dated),
    ];
}

function ofTiming({ kind, before, after, chargeCents }, plan) {
    const names = { plan: planName(plan), old: planName(before.plan), date: formatDate(after.renewsAt) };
    const isPastDue = before.subscriptionStatus === 'past_due';
    const byKind = {
        start: () => line('flash-outline', 'startsNow', names),
        upgrade: () => line('flash-outline', chargeCents > 0 ? 'upgradesNow' : 'upgradesFree', names),
        downgrade: () => line('calendar-outline', 'atRenewal', names),
        switch: () => line('flash-outline', isPastDue ? 'switchesOwing' : 'switchesNow', names),
        pay: () => line('eye-outline', 'restores'),
        resume: () => line('refresh-outline', 'carriesOn', names),
        undo: () => line('refresh-outline', 'carriesOn', names),
    };
    return [
        byKind[kind](),
        kind !== 'resume' && before.endsAt && !after.endsAt && !isPastDue && line('refresh-outline', 'resumes'),
        before.nextPlan &&
            before.nextPlan !== plan &&
            line('close-circle-outline', 'dropsDowngrade', { plan: planName(before.nextPlan) }),
    ];
}

function ofNewPlan({ before, slotsClosing, slotsToReview, bookingsKept, needsPayout }, config) {
    const keeps = bookingsKept > 0 && line('checkmark-done-outline', 'bookingsKept', { count: bookingsKept });
    if (!config.inAppBooking) {
        return [
            line('globe-outline', 'booksOnWebsite'),
            slotsClosing > 0 && line('lock-closed-outline', 'slotsClosing', { count: slotsClosing }),
            keeps,
            before.plan !== 'none' && line('stats-chart-outline', 'salesHidden'),
        ];
    }
    return [
        line('cash-outline', before.plan === 'none' ? 'fee' : 'newFee', { fee: describeFee(config) }),
        before.plan === 'gold' && line('calendar-number-outline', 'leavesGold'),
        slotsToReview > 0 && line('lock-closed-outline', 'slotsToReview', { count: slotsToReview }),
        needsPayout && line('wallet-outline', 'needsPayout'),
    ];
}

/** What a previewed request changes besides the charge, as `{ icon, text }` lines. */
export function consequencesOf(preview, { action, plan }, plans) {
    const { kind, before } = preview;
    const open = before.openCharge;
    const takesUpOpenCharge = open?.plan === plan && preview.chargeCents > 0;
    const isNewPlan = plan !== before.plan || kind === 'start';
    return [
        ...(action === 'cancel' ? ofEnding(preview) : ofTiming(preview, plan)),
        ...(action !== 'cancel' && isNewPlan ? ofNewPlan(preview, configOf(plans, plan)) : []),
        open &&
            line('time-outline', takesUpOpenCharge ? 'sameCharge' : 'dropsOpenCharge', {
                amount: formatCents(open.amountCents),
            }),
    ].filter(Boolean);
}
