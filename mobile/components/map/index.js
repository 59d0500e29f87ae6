export { AreaMap } from './AreaMap';
export { frameAround, frameOf, HOME_FRAME, markerKey, milesAcross } from './frames';
