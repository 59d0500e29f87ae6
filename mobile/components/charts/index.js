export { MonthChart } from './MonthChart';
