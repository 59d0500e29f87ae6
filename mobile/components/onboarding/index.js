export { Finish } from './Finish';
export { ProfileStep } from './ProfileStep';
export { PayoutStep, PlanStep, ServiceStep } from './SetupSteps';
export { currentStep } from './steps';
