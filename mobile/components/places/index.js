export { PlacePicker } from './PlacePicker';
