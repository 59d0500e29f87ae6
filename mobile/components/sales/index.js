export { SalesLedger } from './SalesLedger';
