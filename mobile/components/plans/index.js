export { PlanAlert } from './PlanAlert';
export { PlanChooser } from './PlanChooser';
