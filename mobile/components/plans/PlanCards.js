import { isUpgrade } from '@packstring/rules/plans';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../utils/format';
import { PlanCard } from './PlanCard';
import { planName } from './wording';

/** The three plans, each with the one step that leads to it from `status`. */
export function PlanCards({ plans, status, onRequest }) {
    const { t } = useTranslation('plans', { keyPrefix: 'cards' });

    function offerOf(plan) {
        const button = (words, variant, request = { action: 'change' }) => ({
            label: t(words, { plan: planName(plan) }),
            variant,
            onPress: () => onRequest({ ...request, plan }),
        });
        if (status.subscriptionStatus === 'canceled')
            return { action: button('choose', 'main', { action: 'subscribe' }) };
        if (plan === status.plan) {
            return { isCurrent: true, badge: { label: t('current'), tone: 'good', icon: 'checkmark' } };
        }
        if (plan === status.nextPlan) {
            return {
                badge: { label: t('starts', { date: formatDate(status.renewsAt) }), tone: 'waiting', icon: 'time' },
                action: button('switchNow', 'secondary', { action: 'change', now: true }),
            };
        }
        if (!isUpgrade(status.plan, plan)) return { action: button('downgrade', 'secondary') };
        const action = button('upgrade', 'main');
        if (status.subscriptionStatus === 'active') return { action };
        return { action: { ...action, disabled: true }, note: t('payFirst') };
    }

    return plans.map((config) => <PlanCard key={config.plan} config={config} {...offerOf(config.plan)} />);
}
