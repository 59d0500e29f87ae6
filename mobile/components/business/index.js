export { BusinessMenu } from './BusinessMenu';
export { Checklist } from './Checklist';
export { ListingCard } from './ListingCard';
export { MonthFigures } from './MonthFigures';
export { NextBookings } from './NextBookings';
export { WithProfile } from './WithProfile';
