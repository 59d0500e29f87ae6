export const PROFILE_STEPS = ['basics', 'area', 'story'];

/** Each is named after the reason for hiding that it removes. */
const SETUP_STEPS = ['plan', 'payout', 'service'];

export const stepsFor = (profile) =>
    [...PROFILE_STEPS, ...SETUP_STEPS].filter((step) => step !== 'payout' || profile?.plan !== 'gold');

/** The device remembers the profile step that was open. From the plan on, the server's facts alone decide. */
export function currentStep(profile, rememberedStep) {
    if (!profile) return rememberedStep === 'area' ? 'area' : 'basics';
    if (rememberedStep && profile.plan === 'none') return rememberedStep;
    return SETUP_STEPS.find((step) => profile.missing.includes(step)) ?? 'finish';
}
