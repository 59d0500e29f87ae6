import { useTranslation } from 'react-i18next';

import { useOwnProfile } from '../../api/providers';
import { QueryPlaceholder, Screen } from '../../components';
import { currentStep, Finish, PayoutStep, PlanStep, ProfileStep, ServiceStep } from '../../components/onboarding';
import { useOnboardingDraft } from '../../stores/onboarding';

const LATER_STEPS = { plan: PlanStep, payout: PayoutStep, service: ServiceStep, finish: Finish };

export default function ProOnboarding() {
    const { t } = useTranslation('providers');
    const query = useOwnProfile();
    const draft = useOnboardingDraft();
    if (query.data === undefined || !draft) {
        return (
            <Screen compact title={t('wizard.title')}>
                <QueryPlaceholder query={query} />
            </Screen>
        );
    }
    const step = currentStep(query.data, draft.step);
    const Step = LATER_STEPS[step] ?? ProfileStep;
    return <Step key={step} step={step} profile={query.data} unsaved={draft.unsaved} />;
}
