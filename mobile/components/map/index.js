export { AreaMap } from './AreaMap';
export { frameAround, frameMovedTo, frameOf, HOME_FRAME, markerKey, withMargins } from './frames';
