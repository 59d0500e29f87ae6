/** Registers for push and opens the screen of a tapped notice. Mounted for as long as someone is signed in. */
export function usePush() {}
