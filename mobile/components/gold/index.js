// Hunters load this file, so the editor's fields are imported from their own.
export { GoldListing } from './GoldListing';
export { FeaturedService, Highlights, ShowcaseHeader } from './Showcase';
export { WebsiteBar } from './WebsiteBar';
