export { MessageButton } from './MessageButton';
export { ReportButton } from './ReportButton';
export { ReviewCard } from './ReviewCard';
export { ReviewList } from './ReviewList';
