/** A phone has all of the app's code already. */
export function useFetchAhead() {}
