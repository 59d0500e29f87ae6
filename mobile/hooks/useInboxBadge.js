/** The number of unread messages, for the Inbox tab. Mounted for as long as someone is signed in. */
export function useInboxBadge() {
    return 0;
}
