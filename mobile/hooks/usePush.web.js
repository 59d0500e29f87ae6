/** A browser gets no push. Its notices arrive over the socket. */
export function usePush() {}
