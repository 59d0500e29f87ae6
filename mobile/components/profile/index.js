export { About } from './About';
export { Availability } from './Availability';
export { BookBar } from './BookBar';
export { Gallery } from './Gallery';
export { IdentityCard, ProviderFacts } from './IdentityCard';
export { PreviewNote } from './PreviewNote';
export { ProviderState } from './ProviderState';
export { Inclusions, ServiceCard, ServiceList } from './ServiceList';
