export { ServiceCard } from './ServiceCard';
export { ServiceFields } from './ServiceFields';
export { ServiceSheet } from './ServiceSheet';
export { useServiceForm } from './useServiceForm';
