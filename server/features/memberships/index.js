export { recheckPlanCharges, renewDuePlans } from './renew.js';
export { cancelPlan, changePlan, endPlanNow, subscribe } from './request.js';
export { routes } from './routes.js';
export { listPlans } from './store.js';
