export const SEARCH_RADII_MILES = [25, 50, 100, 250];
export const DEFAULT_RADIUS_MILES = 100;
export const MAX_RADIUS_MILES = 1000;
export const PLACE_QUERY_LENGTH = 120;

/** When this category is selected, its providers match at any distance. */
export const WORLDWIDE_CATEGORY = 'international_guide';
