export { AddBlocksSheet } from './AddBlocksSheet';
export { CalendarBoard } from './CalendarBoard';
export { formatZone } from './formatHours';
export { GoldNotice } from './GoldNotice';
export { RangeSheet } from './RangeSheet';
