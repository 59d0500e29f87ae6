import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Icon, Row, Section, Stack, Text } from '..';
import { styles } from './styles/Checklist.styles';

/** `reasons` are the entries of the profile's `missing` that leave the step undone. */
const STEPS = [
    { name: 'profile', reasons: [] },
    { name: 'plan', screen: 'PlanAndBilling', reasons: ['plan', 'past_due'] },
    { name: 'payout', screen: 'ProOnboarding', reasons: ['payout'] },
    { name: 'service', screen: 'ProServices', reasons: ['service'] },
];

function Step({ number, title, isDone, isNext, onPress }) {
    const { t } = useTranslation('providers', { keyPrefix: 'checklist' });
    const state = t(isDone ? 'done' : 'toDo');
    return (
        <Card
            aria-label={onPress && `${title}: ${state}`}
            onPress={onPress}
            style={[styles.step, isNext && styles.next]}
        >
            <Row gap="md">
                <View style={[styles.disc, isDone && styles.doneDisc, isNext && styles.nextDisc]}>
                    {isDone ? (
                        <Icon name="checkmark" size={18} color="white" />
                    ) : (
                        <Text variant="strong" color={isNext ? 'white' : 'secondary'} allowFontScaling={false}>
                            {number}
                        </Text>
                    )}
                </View>
                <Stack fill>
                    <Text variant="strong">{title}</Text>
                </Stack>
                <View>
                    <Badge tone={isDone ? 'good' : isNext ? 'info' : 'neutral'} label={state} />
                </View>
                {onPress && <Icon name="chevron-forward" size={18} color="muted" />}
            </Row>
        </Card>
    );
}

/** The set-up steps, for as long as any is undone. */
export function Checklist({ profile: { plan, missing } }) {
    const { t } = useTranslation('providers');
    const navigation = useNavigation();
    const steps = STEPS.filter(({ name }) => name !== 'payout' || plan !== 'gold');
    const undone = steps.filter(({ reasons }) => reasons.some((reason) => missing.includes(reason)));
    if (undone.length === 0) return null;

    // Someone who has never had a plan is still in the wizard, which takes the steps in order.
    const open = ({ screen }) =>
        navigation.navigate(plan === 'none' && screen !== 'ProServices' ? 'ProOnboarding' : screen);
    return (
        <Section title={t('checklist.title')} icon="list-outline">
            {steps.map((step, index) => (
                <Step
                    key={step.name}
                    number={index + 1}
                    title={
                        step.name === 'plan' && !undone.includes(step)
                            ? t('checklist.planChosen', { plan: t(`planNames.${plan}`) })
                            : t(`checklist.steps.${step.name}`)
                    }
                    isDone={!undone.includes(step)}
                    isNext={step === undone[0]}
                    onPress={undone.includes(step) ? () => open(step) : undefined}
                />
            ))}
        </Section>
    );
}
