export { PaymentSheet } from './PaymentSheet';
