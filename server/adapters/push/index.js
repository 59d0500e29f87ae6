/** Null while no push credentials are set. */
export async function createPush() {
    return null;
}
